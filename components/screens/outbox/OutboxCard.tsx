import type { ErrorCode } from '@letterdone/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OutgoingSummary, type OutgoingSummaryProps } from '../../compose/OutgoingSummary';
import { AppText, colours, Panel, TextButton, Tile } from '../../ui';

const STATUS_STYLES = {
  queued: { icon: 'hourglass-outline', colour: colours.secondary },
  sending: { icon: 'paper-plane-outline', colour: colours.info },
  scheduled: { icon: 'time-outline', colour: colours.accent },
  sent: { icon: 'checkmark-circle-outline', colour: colours.success },
  partlySent: { icon: 'warning-outline', colour: colours.warning },
  unconfirmed: { icon: 'help-circle-outline', colour: colours.warning },
  failed: { icon: 'alert-circle-outline', colour: colours.danger },
} as const;
type Status = keyof typeof STATUS_STYLES;

export interface OutboxAction {
  name: 'sendNow' | 'retry' | 'sendAnyway' | 'edit' | 'discard' | 'dismiss' | 'cancel';
  onPress: () => void;
}

interface OutboxCardProps extends Omit<OutgoingSummaryProps, 'status'> {
  state: Status;
  errorCode: ErrorCode | null;
  rejected: string[];
  /** What happens next. */
  note?: string;
  actions: OutboxAction[];
  children?: ReactNode;
}

function getStatus({ state, errorCode, rejected }: OutboxCardProps): Status {
  if (state === 'sent' && rejected.length > 0) return 'partlySent';
  return errorCode === 'send_outcome_unknown' ? 'unconfirmed' : state;
}

export function OutboxCard(props: OutboxCardProps) {
  const { recipientLabels, subject, accountId, errorCode, rejected, note, actions, children } =
    props;
  const { t } = useTranslation(['compose', 'errors']);
  const status = getStatus(props);
  const { icon, colour } = STATUS_STYLES[status];

  function getExplanation(): { reason?: string; advice?: string } {
    if (rejected.length > 0)
      return { reason: t('outbox.rejected', { addresses: rejected.join(', ') }) };
    if (!errorCode) return { advice: note };
    const key = errorCode === 'not_found' ? 'outbox.partMissing' : (`errors:${errorCode}` as const);
    return { reason: t(`${key}.title`), advice: note ?? t(`${key}.message`) };
  }
  const { reason, advice } = getExplanation();

  return (
    <Panel testID="outbox-card" className="p-0">
      <View className="flex-row gap-3 p-3">
        <Tile icon={icon} iconColour={colour} />
        <View className="flex-1">
          <OutgoingSummary
            recipientLabels={recipientLabels}
            subject={subject}
            accountId={accountId}
            status={{ label: t(`outbox.state.${status}`), colour }}
          />
          <View aria-live="polite" className={reason || advice ? 'pt-2' : undefined}>
            {reason ? <AppText className="font-medium text-sm">{reason}</AppText> : null}
            {advice ? <AppText className="text-sm text-muted">{advice}</AppText> : null}
          </View>
          {children}
        </View>
      </View>
      {actions.length > 0 && (
        <View className="flex-row flex-wrap justify-end border-t border-border px-1">
          {actions.map(({ name, onPress }) => (
            <TextButton
              key={name}
              variant={name === 'discard' ? 'plainDanger' : 'plain'}
              label={t(`outbox.action.${name}`)}
              className="min-h-11"
              onPress={onPress}
            />
          ))}
        </View>
      )}
    </Panel>
  );
}
