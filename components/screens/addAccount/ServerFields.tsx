import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { ImapForm } from '../../../hooks/useImapForm';
import { colours, Icon, SwitchRow, TextField } from '../../ui';

interface ServerFieldsProps {
  form: ImapForm;
}

export function ServerFields({ form }: ServerFieldsProps) {
  const { t } = useTranslation('accounts');
  const { tls } = form.values;
  const isStacked = useWindowDimensions().fontScale > 1.2;
  return (
    <View className="mt-2 gap-3 border-t border-border pt-4">
      <View className={isStacked ? 'gap-3' : 'flex-row gap-2'}>
        <TextField
          {...form.getFieldProps('imapHost', 'imapPort')}
          className={isStacked ? undefined : 'flex-1'}
          placeholder={t('fields.imapHost.placeholder')}
          inputMode="url"
        />
        <TextField
          {...form.getFieldProps('imapPort', 'smtpHost')}
          className={isStacked ? undefined : 'w-24'}
          inputMode="numeric"
        />
      </View>
      <View className={isStacked ? 'gap-3' : 'flex-row gap-2'}>
        <TextField
          {...form.getFieldProps('smtpHost', 'smtpPort')}
          className={isStacked ? undefined : 'flex-1'}
          placeholder={t('fields.smtpHost.placeholder')}
          inputMode="url"
        />
        <TextField
          {...form.getFieldProps('smtpPort', 'username')}
          className={isStacked ? undefined : 'w-24'}
          inputMode="numeric"
        />
      </View>
      <TextField
        {...form.getFieldProps('username')}
        placeholder={t('fields.username.placeholder')}
        autoComplete="off"
      />
      <SwitchRow
        title={t('fields.tls.label')}
        subtitle={tls ? t('fields.tls.on') : t('fields.tls.off')}
        leading={
          <Icon
            name={tls ? 'lock-closed-outline' : 'warning-outline'}
            size={20}
            colour={tls ? colours.accent : colours.warning}
          />
        }
        value={tls}
        onChange={(value) => form.updateValues({ tls: value })}
      />
    </View>
  );
}
