import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  discardOutboxItem,
  dismissSentItem,
  resendOutboxItem,
  restoreOutboxDraft,
  retryOutboxItem,
} from '../../../services/compose/outbox';
import { formatDateTime, formatTime } from '../../../utils/dates';
import { listRecipients } from '../../../utils/drafts';
import type { OutboxItem } from '../../../utils/outboxRules';
import { getRecipientLabel } from '../../../utils/recipients';
import { DiscardDialog } from '../../compose/DiscardDialog';
import { UploadProgress } from '../../compose/UploadProgress';
import { useOpenCompose } from '../../compose/useOpenCompose';
import { OutboxCard, type OutboxAction } from './OutboxCard';

interface OutboxItemCardProps {
  item: OutboxItem;
}

export function OutboxItemCard({ item }: OutboxItemCardProps) {
  const { id, draft, state, lastError, rejected } = item;
  const { t } = useTranslation('compose');
  const isOnline = useIsOnline();
  const openCompose = useOpenCompose();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isAwaitingRetry =
    state !== 'failed' && isOnline && lastError !== null && lastError !== 'needs_reauth';

  function editItem() {
    const draftId = restoreOutboxDraft(id);
    if (draftId) openCompose({ draftId });
  }

  function listActions(): OutboxAction[] {
    if (state === 'sending') return [];
    if (state === 'sent')
      return rejected.length > 0 ? [{ name: 'dismiss', onPress: () => dismissSentItem(id) }] : [];
    const actions: OutboxAction[] = [
      { name: 'discard', onPress: () => setIsConfirmingDiscard(true) },
      { name: 'edit', onPress: editItem },
    ];
    if (lastError === 'send_outcome_unknown')
      return [...actions, { name: 'sendAnyway', onPress: () => resendOutboxItem(id) }];
    if (state === 'failed')
      return [...actions, { name: 'retry', onPress: () => retryOutboxItem(id) }];
    return isAwaitingRetry
      ? [...actions, { name: 'sendNow', onPress: () => retryOutboxItem(id) }]
      : actions;
  }

  function getNote(): string | undefined {
    if (isAwaitingRetry) return t('outbox.nextAttempt', { time: formatTime(item.dueAt) });
    if (state === 'failed') return item.serverText || undefined;
    if (state === 'sent') return undefined;
    if (isOnline) return item.sendAt ? formatDateTime(item.sendAt) : undefined;
    if (state === 'sending') return t('outbox.awaitingConfirmation');
    return t(item.sendAt ? 'queued.offlineScheduledMessage' : 'queued.offlineMessage');
  }

  return (
    <OutboxCard
      recipientLabels={listRecipients(draft).map(getRecipientLabel)}
      subject={draft.subject}
      accountId={draft.accountId}
      state={state}
      errorCode={lastError}
      rejected={rejected}
      note={getNote()}
      actions={listActions()}
    >
      <UploadProgress attachments={draft.attachments} />
      <DiscardDialog
        visible={isConfirmingDiscard && (state === 'queued' || state === 'failed')}
        onConfirm={() => discardOutboxItem(id)}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </OutboxCard>
  );
}
