import type { ImapFlow } from 'imapflow';
import pLimit from 'p-limit';
import { connectImapClient, isConnected, type ImapClientFactory } from './imap-client';
import { toProviderError } from './imap-errors';

type Operation<Result> = (client: ImapFlow) => Promise<Result>;

const DEFAULT_STALL_TIMEOUT_SECONDS = 90;

/** For an operation that a user waits for: it leaves time to reconnect within the app's 15 s. */
export const INTERACTIVE = { stallTimeoutSeconds: 9 };

/** Closes the client once `operation` has received no byte for `timeoutSeconds`. */
function addStallTimeout<Result>(
  operation: Operation<Result>,
  timeoutSeconds: number,
): Operation<Result> {
  return async (client) => {
    let silentSeconds = 0;
    const timer = setInterval(() => {
      const receivedBytes = client.stats(true).received;
      silentSeconds = receivedBytes > 0 ? 0 : silentSeconds + 1;
      if (silentSeconds >= timeoutSeconds) client.close();
    }, 1000);
    try {
      return await operation(client);
    } finally {
      clearInterval(timer);
    }
  };
}

/** One connection that opens on demand, runs one operation at a time and closes when idle. */
export class ImapConnection {
  private readonly createClient: ImapClientFactory;
  private readonly runExclusively = pLimit(1);
  private readonly closeController = new AbortController();
  private client: ImapFlow | undefined;
  private pendingClient: Promise<ImapFlow> | undefined;

  constructor(createClient: ImapClientFactory) {
    this.createClient = createClient;
  }

  /** Rejects with a ProviderError. `operation` runs again if a reused connection turns out dead. */
  async run<Result>(
    operation: Operation<Result>,
    { stallTimeoutSeconds = DEFAULT_STALL_TIMEOUT_SECONDS } = {},
  ): Promise<Result> {
    try {
      return await this.runWithReconnect(addStallTimeout(operation, stallTimeoutSeconds));
    } catch (error) {
      throw toProviderError(error);
    }
  }

  /** The next operation logs in again. This sends no CLOSE command, which would expunge. */
  disconnect(): void {
    this.client?.close();
    this.client = undefined;
  }

  close(): void {
    this.closeController.abort();
  }

  private async runWithReconnect<Result>(operation: Operation<Result>): Promise<Result> {
    const reusedClient = this.client;
    if (reusedClient && isConnected(reusedClient)) {
      try {
        return await this.runExclusively(operation, reusedClient);
      } catch (error) {
        if (isConnected(reusedClient)) throw error;
      }
    }
    return this.runExclusively(operation, await this.getClient());
  }

  /** Concurrent operations share one login attempt, since repeated failures can lock a mailbox. */
  private async getClient(): Promise<ImapFlow> {
    if (this.client && isConnected(this.client)) return this.client;
    this.pendingClient ??= this.connect().finally(() => (this.pendingClient = undefined));
    return this.pendingClient;
  }

  private async connect(): Promise<ImapFlow> {
    this.client = await connectImapClient(await this.createClient(), this.closeController.signal);
    return this.client;
  }
}
