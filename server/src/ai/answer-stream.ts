import type { AiStreamEvent } from '@letterdone/core';
import type { Response } from 'express';
import { finished } from 'node:stream/promises';

const HEARTBEAT_INTERVAL_MS = 5000;

/** Sends its headers with the first write, so that an early failure keeps its own status. */
export function createAnswerStream(response: Response) {
  function write(frame: string): void {
    if (!response.headersSent) {
      // X-Accel-Buffering keeps nginx from holding the events back.
      response.set({ 'Content-Type': 'text/event-stream', 'X-Accel-Buffering': 'no' });
      response.flushHeaders();
    }
    response.write(`${frame}\n\n`);
  }

  const heartbeatTimer = setInterval(() => write(': heartbeat'), HEARTBEAT_INTERVAL_MS);
  const sendEvent = (event: AiStreamEvent) => write(`data: ${JSON.stringify(event)}`);
  return {
    sendEvent,
    /** Resolves once the response is flushed, or the caller has hung up. */
    async sendLastEvent(event: AiStreamEvent) {
      clearInterval(heartbeatTimer);
      sendEvent(event);
      await finished(response.end()).catch(() => undefined);
    },
    stopHeartbeat: () => clearInterval(heartbeatTimer),
  };
}
