import { ApiError } from '@letterdone/core';
import { randomUUID } from 'node:crypto';

export function createSendingPart(server) {
  /** The bodies of `POST /send` that were delivered, once for each id. */
  const deliveries = [];
  const scheduledSends = new Map();
  const drafts = new Map();
  const uploads = new Map();
  const contacts = [];
  /** The addresses that the provider refuses. */
  const refusedAddresses = [];

  function getAttachments({ attachmentIds }) {
    if (attachmentIds.every((id) => uploads.has(id)))
      return attachmentIds.map((id) => uploads.get(id));
    throw new ApiError('not_found', 'An upload does not exist', { field: 'attachmentIds' });
  }

  function deleteDraft(id) {
    if (drafts.has(id)) server.removeMessage(drafts.get(id).messageId);
    drafts.delete(id);
  }

  function saveDraft({ params, body }) {
    getAttachments(body);
    deleteDraft(params.id);
    const { accountId, to, subject } = body;
    const { id: messageId } = server.addMessage({ folder: 'drafts', accountId, to, subject });
    drafts.set(params.id, { ...body, draftId: params.id, messageId });
    return { messageId };
  }

  function sendMessage({ body }) {
    getAttachments(body);
    deleteDraft(body.draftId);
    if (body.sendAt) {
      scheduledSends.set(body.id, {
        ...body,
        recipients: body.to,
        state: 'scheduled',
        errorCode: null,
        rejected: [],
      });
      return { state: 'scheduled' };
    }
    if (!deliveries.some(({ id }) => id === body.id)) deliveries.push(body);
    return {
      state: 'sent',
      rejected: body.to.filter((address) => refusedAddresses.includes(address)),
    };
  }

  return {
    deliveries,
    scheduledSends,
    drafts,
    uploads,
    contacts,
    refusedAddresses,
    addUpload(fields) {
      const upload = { id: randomUUID(), ...fields };
      uploads.set(upload.id, upload);
      return upload;
    },
    backendMethods: {
      getUploadTarget: (name, contentType) => ({
        url: `https://server.example/uploads?${new URLSearchParams({ name })}`,
        headers: { 'Content-Type': contentType },
      }),
    },
    handlers: {
      saveDraft,
      sendMessage,
      deleteDraft: ({ params }) => deleteDraft(params.id),
      listContacts: () => ({ contacts }),
      listScheduledSends: () => ({ sends: [...scheduledSends.values()] }),
      cancelScheduledSend({ params }) {
        const send = scheduledSends.get(params.id);
        if (!send) throw new ApiError('already_sent', `Send ${params.id} is not scheduled`);
        scheduledSends.delete(params.id);
        return { ...send, attachments: getAttachments(send) };
      },
      openDraft({ params }) {
        const draft = [...drafts.values()].find(({ messageId }) => messageId === params.id);
        if (!draft) throw new ApiError('not_found', `Message ${params.id} is not a draft`);
        return { ...draft, attachments: getAttachments(draft), formattingRemoved: false };
      },
    },
  };
}
