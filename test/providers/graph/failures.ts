import { describe, expect, it } from 'vitest';
import { buildMessage } from '../../support/mail-servers';

const MISSING_MAILBOX = { status: 404, code: 'MailboxNotEnabledForRESTAPI' };

export function describeGraphFailures(openMailbox): void {
  async function openMailboxWithMessage() {
    const mailbox = await openMailbox();
    await mailbox.deliver(await buildMessage());
    const [{ providerId }] = await mailbox.listMessages();
    return { ...mailbox, fetchMessage: () => mailbox.provider.fetchMessage(providerId) };
  }

  describe('the connection test', () => {
    it('returns the address of the mailbox', async () => {
      const { testConnection, address } = await openMailbox();
      expect(await testConnection()).toMatchObject({ address });
    });

    it('refuses a user who has no mailbox', async () => {
      const { testConnection, standIn } = await openMailbox();
      standIn.faults = [{ ...MISSING_MAILBOX, match: /mailFolders/ }];
      await expect(testConnection()).rejects.toMatchObject({ code: 'mailbox_unavailable' });
    });
  });

  describe('limits and failures', () => {
    it('makes at most four requests at a time', async () => {
      const { standIn, fetchMessage } = await openMailboxWithMessage();
      standIn.latencyMs = 30;
      await Promise.all(Array.from({ length: 12 }, fetchMessage));
      expect(standIn.peakRequestCount).toBeLessThanOrEqual(4);
    });

    it('repeats a request after a 429 with a short Retry-After', async () => {
      const { standIn, fetchMessage } = await openMailboxWithMessage();
      standIn.faults = [{ status: 429, retryAfterSeconds: 0 }];
      expect(await fetchMessage()).toHaveProperty('source');
    });

    it.each([429, 503])('is throttled by a %i with a long Retry-After', async (status) => {
      const { standIn, fetchMessage } = await openMailboxWithMessage();
      standIn.faults = [{ status, retryAfterSeconds: 3600 }];
      await expect(fetchMessage()).rejects.toMatchObject({ kind: 'throttled' });
    });

    it('does not take the 404 of an unavailable mailbox for a deleted message', async () => {
      const { standIn, fetchMessage } = await openMailboxWithMessage();
      standIn.faults = [{ ...MISSING_MAILBOX }];
      await expect(fetchMessage()).rejects.toMatchObject({ kind: 'unavailable' });
    });

    it('needs sign-in once its token is revoked', async () => {
      const { standIn, address, fetchMessage } = await openMailboxWithMessage();
      standIn.control.revokeOAuthTokens({ user: address });
      await expect(fetchMessage()).rejects.toMatchObject({ kind: 'needsSignIn' });
    });
  });
}
