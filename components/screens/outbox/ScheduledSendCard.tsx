import type { ScheduledSend } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { draftSyncLoop } from '../../../services/compose/draftSync';
import { cancelScheduledSend } from '../../../services/compose/scheduledSends';
import { pendingCancellations } from '../../../store/outbox';
import { formatDateTime } from '../../../utils/dates';
import { showToast } from '../../../utils/toast';
import { useOpenCompose } from '../../compose/useOpenCompose';
import { OutboxCard, type OutboxAction } from './OutboxCard';

interface ScheduledSendCardProps {
  send: ScheduledSend;
}

export function ScheduledSendCard({ send }: ScheduledSendCardProps) {
  const { t } = useTranslation('compose', { keyPrefix: 'outbox' });
  const openCompose = useOpenCompose();
  const isCancelling = pendingCancellations.useStore(({ records }) => records.has(send.id));
  const isDelivered = send.rejected.length > 0;
  const hasFailed = send.state === 'failed';

  async function cancelSend() {
    if (!(await cancelScheduledSend(send))) return;
    showToast({ title: t('movedToDrafts') });
    void draftSyncLoop.requestRun();
  }

  async function editSend() {
    if (await cancelScheduledSend(send)) openCompose({ draftId: send.id });
  }

  const actions: OutboxAction[] = [
    { name: hasFailed ? 'dismiss' : 'cancel', onPress: () => void cancelSend() },
  ];
  if (!isDelivered) actions.push({ name: 'edit', onPress: () => void editSend() });
  const sendTime = hasFailed ? undefined : formatDateTime(send.sendAt);

  return (
    <OutboxCard
      recipientLabels={send.recipients}
      subject={send.subject}
      accountId={send.accountId}
      state={isDelivered ? 'sent' : send.state}
      errorCode={send.errorCode}
      rejected={send.rejected}
      note={isCancelling ? t('cancelling') : sendTime}
      actions={isCancelling || send.state === 'sending' ? [] : actions}
    />
  );
}
