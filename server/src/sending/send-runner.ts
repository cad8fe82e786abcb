import type { ServerContext } from '../context';
import type { SendRow } from '../db/tables/sending';
import { deliverSend } from './deliver-send';
import { finishSend } from './finish-send';
import { announceScheduleChange } from './scheduled-sends';
import {
  LEASE_RENEWAL_INTERVAL_MS,
  leaseDueSends,
  LeaseLostError,
  renewLease,
} from './send-leases';

const MAX_BACKGROUND_ATTEMPT_COUNT = 20;

/** Runs this process's attempts, which outlive the request that starts them. */
export class SendRunner {
  private readonly context: ServerContext;
  private readonly attempts = new Set<Promise<void>>();

  constructor(context: ServerContext) {
    this.context = context;
  }

  /** Resolves once the outcome of the leased `send` is recorded, before its Sent copy is saved. */
  startAttempt(send: SendRow): Promise<void> {
    return new Promise((resolve) => {
      const attempt = this.runAttempt(send, resolve).finally(() => {
        this.attempts.delete(attempt);
        resolve();
      });
      this.attempts.add(attempt);
    });
  }

  async startDueAttempts(): Promise<void> {
    const { db, clock } = this.context;
    const freeSlotCount = Math.max(MAX_BACKGROUND_ATTEMPT_COUNT - this.attempts.size, 0);
    for (const send of await leaseDueSends(db, clock.now(), freeSlotCount))
      void this.startAttempt(send);
  }

  async waitForAttempts(): Promise<void> {
    await Promise.all(this.attempts);
  }

  /** Never rejects. After an error the lease runs out, and the next attempt resumes from the row. */
  private async runAttempt(send: SendRow, onOutcome: () => void): Promise<void> {
    const { db, logger } = this.context;
    const logFailure = (error: unknown) =>
      logger.error({ err: error, sendId: send.id }, 'send attempt failed');
    const leaseTimer = setInterval(
      () => void renewLease(db, send).catch(logFailure),
      LEASE_RENEWAL_INTERVAL_MS,
    );
    try {
      const delivery = await deliverSend(this.context, send);
      onOutcome();
      if (send.send_at) await announceScheduleChange(db, send.account_id);
      if (delivery) await finishSend(this.context, delivery);
    } catch (error) {
      if (!(error instanceof LeaseLostError)) logFailure(error);
    } finally {
      clearInterval(leaseTimer);
    }
  }
}
