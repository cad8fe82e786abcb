import { ApiError, type AiAnswer, type AiFeature, type User } from '@letterdone/core';
import type { ServerContext } from '../context';
import { getWallet } from '../credits/wallets';
import type { Exchange } from '../http/route';
import { requireAi } from './access';
import { createAnswerStream } from './answer-stream';
import { runMeteredCall, type MeteredRequest } from './metered-call';

type ToolInput = Exchange & { user: User; body: { id: string } };
type PrepareCall = MeteredRequest['prepareCall'];

async function answerRequest(
  context: ServerContext,
  { request, response, user, body }: ToolInput,
  feature: AiFeature,
  prepareCall: PrepareCall,
): Promise<AiAnswer> {
  requireAi(context, user);
  const stream = request.get('accept')?.includes('text/event-stream')
    ? createAnswerStream(response)
    : null;
  // The JSON of an extraction is unverified until it is complete.
  const textStream = feature === 'extract' ? null : stream;
  try {
    const result = await runMeteredCall(context, {
      userId: user.id,
      requestId: body.id,
      feature,
      prepareCall,
      onText: (text) => textStream?.sendEvent({ type: 'delta', text }),
    });
    const answer = { ...result, wallet: await getWallet(context.db, user.id, context.clock.now()) };
    await stream?.sendLastEvent({ type: 'answer', ...answer });
    return answer;
  } catch (error) {
    if (response.headersSent && error instanceof ApiError) {
      await stream?.sendLastEvent({ type: 'error', ...error.toResponse() });
    }
    throw error;
  } finally {
    stream?.stopHeartbeat();
  }
}

/** Tracks its calls, because one whose caller has hung up outlives its request. */
export function createToolRunner(context: ServerContext) {
  const runningCalls = new Set<Promise<AiAnswer>>();
  return {
    runTool: (input: ToolInput, feature: AiFeature, prepareCall: PrepareCall) => {
      const call = answerRequest(context, input, feature, prepareCall);
      runningCalls.add(call);
      return call.finally(() => runningCalls.delete(call));
    },
    waitForCalls: async () => {
      await Promise.allSettled(runningCalls);
    },
  };
}
