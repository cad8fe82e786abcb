import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useAccounts } from '../../../hooks/useAccounts';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { enableMailAlerts } from '../../../services/mail/mailAlerts';
import { removeAlertCursor, useMailAlertStore } from '../../../store/mailAlerts';
import type { StackScreenProps } from '../../navigation/routes';
import { ACCOUNT_KIND_ICONS } from '../../settings/accountKindIcons';
import { SettingsRow } from '../../settings/SettingsRow';
import {
  AppText,
  EmptyState,
  ScreenFrame,
  ScreenScroll,
  SectionHeading,
  SwitchRow,
  TextButton,
  Tile,
} from '../../ui';

const HOST_KIND = Platform.OS === 'web' ? 'browser' : 'phone';

export function NotificationsScreen({ navigation }: StackScreenProps<'Notifications'>) {
  const { t } = useTranslation('settings');
  const { permission } = useNotificationPermission();
  const settingsAction = {
    label: t('notifications.blocked.openSettings'),
    onPress: () => void Linking.openSettings(),
  };
  return (
    <ScreenFrame title={t('notifications.title')} onBack={() => navigation.goBack()}>
      {permission === 'denied' ? (
        <EmptyState
          icon="notifications-off-outline"
          title={t('notifications.blocked.title')}
          message={t(`notifications.blocked.${HOST_KIND}`)}
          action={HOST_KIND === 'phone' ? settingsAction : undefined}
        />
      ) : (
        <NotificationOptions />
      )}
    </ScreenFrame>
  );
}

function NotificationOptions() {
  const { t } = useTranslation('settings');
  const { data: accounts = [] } = useAccounts();
  const { permission, requestPermission } = useNotificationPermission();
  const cursors = useMailAlertStore((state) => state.cursors);
  const isGranted = permission === 'granted';

  async function setAlertsEnabled(accountId: string, isEnabled: boolean) {
    if (!isEnabled) removeAlertCursor(accountId);
    else if (await requestPermission()) enableMailAlerts(accountId);
  }

  return (
    <ScreenScroll>
      <SectionHeading title={t('notifications.newMail')} />
      {accounts.map(({ id, kind, colour, displayName, address }) => (
        <SwitchRow
          key={id}
          className="bg-surface"
          leading={<Tile round icon={ACCOUNT_KIND_ICONS[kind]} iconColour={colour} />}
          title={displayName}
          subtitle={address}
          subtitleLineCount={1}
          value={isGranted && id in cursors}
          onChange={(isEnabled) => void setAlertsEnabled(id, isEnabled)}
        />
      ))}
      <AppText className="px-1 text-sm text-muted">
        {accounts.length > 0
          ? t(`notifications.timing.${HOST_KIND}`)
          : t('notifications.noAccounts')}
      </AppText>
      <SectionHeading title={t('notifications.todos')} />
      <SettingsRow
        icon="alarm-outline"
        title={t('notifications.reminders.title')}
        subtitle={isGranted ? t('notifications.reminders.on') : t('notifications.reminders.off')}
        trailingControl={
          !isGranted && (
            <TextButton
              variant="plain"
              label={t('notifications.reminders.turnOn')}
              onPress={() => void requestPermission()}
            />
          )
        }
      />
    </ScreenScroll>
  );
}
