import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const TRIGGER_LIFETIME_MS = 5000;

export interface Trigger {
  /** Matches the bytes that a client sends. */
  pattern: RegExp;
  /** Whether the server executes the request first, so that only its answer is lost. */
  isExecuted: boolean;
  /** Called as the connection is cut. */
  onFire(): void;
}

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;

/** A loopback TCP proxy that can cut and stall its connections. */
export async function startFaultProxy(targetPort: number, targetHost = '127.0.0.1') {
  const sockets = new Set<Socket>();
  const triggers = new Set<Trigger>();
  let isStalled = false;

  function takeTrigger(chunk: Buffer): Trigger | undefined {
    const trigger = [...triggers].find(({ pattern }) => pattern.test(chunk.toString('latin1')));
    triggers.delete(trigger);
    return trigger;
  }

  function relayConnection(client: Socket) {
    const server = connect({ port: targetPort, host: targetHost, noDelay: true });
    let pendingTrigger: Trigger | undefined;

    function fireTrigger() {
      client.destroy();
      server.destroy();
      pendingTrigger.onFire();
    }

    client.on('data', (chunk) => {
      pendingTrigger ??= takeTrigger(chunk);
      if (pendingTrigger?.isExecuted === false) fireTrigger();
      else server.write(chunk);
    });
    server.on('data', (chunk) => {
      // An IMAP continuation request comes before the command has been executed.
      const isContinuation = chunk.toString('latin1', 0, 2) === '+ ';
      if (pendingTrigger && !isContinuation) fireTrigger();
      else client.write(chunk);
    });

    for (const [socket, peer] of [
      [client, server],
      [server, client],
    ]) {
      sockets.add(socket);
      if (isStalled) socket.pause();
      socket.on('error', () => peer.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        peer.end();
      });
    }
  }

  function cutAllConnections() {
    for (const socket of sockets) socket.destroy();
  }

  const listener = createServer({ noDelay: true }, relayConnection);
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    cutAllConnections,
    /** Cuts the connection of the next matching request, if one comes within five seconds. */
    addTrigger(trigger: Trigger) {
      triggers.add(trigger);
      setTimeout(() => triggers.delete(trigger), TRIGGER_LIFETIME_MS).unref();
    },
    clearTriggers: () => triggers.clear(),
    /** A stalled proxy accepts connections and relays nothing. */
    setStalled(value: boolean) {
      isStalled = value;
      for (const socket of sockets) {
        if (isStalled) socket.pause();
        else socket.resume();
      }
    },
    async stop() {
      const closed = once(listener.close(), 'close');
      cutAllConnections();
      await closed;
    },
  };
}
