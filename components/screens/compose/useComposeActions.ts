import type { MailAccount } from '@letterdone/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { pickAttachments } from '../../../services/compose/attachmentPicker';
import type { DraftEditor } from '../../../services/compose/draftEditor';
import { showErrorToast } from '../../../services/api/errorText';
import { restoreOutboxDraft } from '../../../services/compose/outbox';
import { uploadAttachments } from '../../../services/compose/uploads';
import { formatDateTime } from '../../../utils/dates';
import { findSendProblem, findSizeProblem } from '../../../utils/draftProblems';
import { UNDO_SEND_DELAY_MS } from '../../../utils/outboxRules';
import { showToast } from '../../../utils/toast';
import { useOpenCompose } from '../../compose/useOpenCompose';

/** Attach and Send. `problem` says why the last one was refused, until the draft changes. */
export function useComposeActions(editor: DraftEditor, account: MailAccount, onQueued: () => void) {
  const { t } = useTranslation(['compose', 'common', 'errors']);
  const { backend } = useServices();
  const isOnline = useIsOnline();
  const openCompose = useOpenCompose();
  const [problem, setProblem] = useState<string | null>(null);

  useEffect(
    () =>
      editor.useEditorState.subscribe((state, previousState) => {
        if (state.draft !== previousState.draft) setProblem(null);
      }),
    [editor],
  );

  const picker = useMutation({
    mutationFn: pickAttachments,
    onError: showErrorToast,
    onSuccess(results) {
      const attachments = results.flatMap((result) => result.attachment ?? []);
      if (attachments.length > 0) {
        editor.updateDraft({ attachments: [...editor.getDraft().attachments, ...attachments] });
        void editor.saveDraft();
        // Saving or sending the draft repeats a failed upload, and reports it.
        uploadAttachments(backend, attachments).catch(() => undefined);
      }
      const fileProblems = results.flatMap((result) => result.problem ?? []);
      setProblem(fileProblems.join('\n') || findSizeProblem(editor.getDraft(), account));
    },
  });

  function undoSend(itemId: string) {
    const draftId = restoreOutboxDraft(itemId);
    if (draftId) openCompose({ draftId });
    else showToast({ tone: 'info', title: t('errors:already_sent.title') });
  }

  function getQueuedText(sendAt: string | null) {
    if (!isOnline) {
      return {
        title: t('queued.offline'),
        message: t(sendAt ? 'queued.offlineScheduledMessage' : 'queued.offlineMessage'),
      };
    }
    return {
      title: sendAt ? t('queued.scheduled', { time: formatDateTime(sendAt) }) : t('queued.online'),
    };
  }

  function sendDraft(sendAt: string | null) {
    const sendProblem = findSendProblem(editor.getCompleteDraft(), account);
    if (sendProblem) return setProblem(sendProblem);
    const itemId = editor.sendDraft(sendAt);
    if (!itemId) return;
    onQueued();
    showToast({
      ...getQueuedText(sendAt),
      tone: 'info',
      durationMs: UNDO_SEND_DELAY_MS,
      action: { label: t('common:undo'), onPress: () => undoSend(itemId) },
    });
  }

  return { problem, isAttaching: picker.isPending, attachFiles: () => picker.mutate(), sendDraft };
}
