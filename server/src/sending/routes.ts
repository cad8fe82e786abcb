import { ApiError, endpoints, transferEndpoints } from '@letterdone/core';
import type { Request } from 'express';
import type { Feature, ServerContext } from '../context';
import { defineRoute } from '../http/route';
import { deleteDraft, runDraftDeletions } from './drafts/draft-deletions';
import { openDraft } from './drafts/open-draft';
import { saveDraft } from './drafts/save-draft';
import { cancelScheduledSend, exportScheduledSends, listScheduledSends } from './scheduled-sends';
import { SendRunner } from './send-runner';
import { submitSend } from './submit-send';
import { sweepOutgoingMail } from './sweep';
import { storeUpload } from './uploads/store-upload';

/** Discards what a refused upload has left, so that the client can read the error response. */
async function* readRequestBody(request: Request): AsyncGenerator<Buffer> {
  try {
    yield* request.iterator({ destroyOnReturn: false });
  } catch {
    throw new ApiError('invalid_request', 'The connection closed before the end of the upload');
  } finally {
    request.resume();
  }
}

export function createSendingFeature(context: ServerContext): Feature {
  const runner = new SendRunner(context);
  let isDeletingDrafts = false;

  /** Runs do not overlap, so that a stalled mail server takes at most one job slot. */
  async function runQueuedDeletions(): Promise<void> {
    if (isDeletingDrafts) return;
    isDeletingDrafts = true;
    await runDraftDeletions(context).finally(() => (isDeletingDrafts = false));
  }

  return {
    routes: [
      defineRoute(transferEndpoints.uploadAttachment, ({ user, query, request }) => {
        const contentLength = request.get('content-length');
        return storeUpload(context, user.id, {
          name: query.name,
          contentType: request.get('content-type')?.split(';')[0]?.trim() ?? '',
          declaredSize: contentLength ? Number(contentLength) : undefined,
          content: readRequestBody(request),
        });
      }),
      defineRoute(endpoints.sendMessage, async ({ user, body, response }) => {
        const result = await submitSend(context, runner, user, body);
        if (result.state === 'sending') response.status(202);
        return result;
      }),
      defineRoute(endpoints.listScheduledSends, async ({ user }) => ({
        sends: await listScheduledSends(context, user.id),
      })),
      defineRoute(endpoints.cancelScheduledSend, ({ user, params }) =>
        cancelScheduledSend(context, user.id, params.id),
      ),
      defineRoute(endpoints.saveDraft, async ({ user, params, body }) => ({
        messageId: await saveDraft(context, user.id, params.id, body),
      })),
      defineRoute(endpoints.deleteDraft, async ({ user, params }) => {
        if (await deleteDraft(context, user.id, params.id)) return;
        throw new ApiError('not_found', `No draft has the id ${params.id}`);
      }),
      defineRoute(endpoints.openDraft, ({ user, params }) =>
        openDraft(context, user.id, params.id),
      ),
    ],
    jobs: [
      { name: 'start-due-sends', intervalSeconds: 3, run: () => runner.startDueAttempts() },
      { name: 'delete-drafts', intervalSeconds: 25, run: runQueuedDeletions },
      { name: 'sweep-outgoing-mail', intervalSeconds: 3600, run: () => sweepOutgoingMail(context) },
    ],
    exportUserData: async (userId) => ({
      scheduledSends: await exportScheduledSends(context, userId),
    }),
    close: () => runner.waitForAttempts(),
  };
}
