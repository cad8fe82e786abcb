import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { useLinkAccount } from '../../../hooks/useAccounts';
import { useImapForm } from '../../../hooks/useImapForm';
import { DiscardGuard } from '../../navigation/DiscardGuard';
import { ConnectionErrorBanner } from '../../settings/ConnectionErrorBanner';
import { PasswordField } from '../../settings/PasswordField';
import { ProviderHint } from '../../settings/ProviderHint';
import { ScreenScroll, TextButton, TextField } from '../../ui';
import { ServerFields } from './ServerFields';

export interface ImapAccountFormProps {
  onLinked?: () => void;
}

export function ImapAccountForm({ onLinked }: ImapAccountFormProps) {
  const { t } = useTranslation('accounts');
  const scrollRef = useRef<ScrollView>(null);
  const form = useImapForm();
  const { mutate: linkAccount, error, isPending, isSuccess } = useLinkAccount();

  // An effect, so that DiscardGuard has been released when `onLinked` leaves the screen.
  const notifyLinked = useEffectEvent(() => onLinked?.());
  useEffect(() => {
    if (isSuccess) notifyLinked();
  }, [isSuccess]);

  function submitForm() {
    const input = form.validateForm();
    if (!input || isPending) return;
    Keyboard.dismiss();
    scrollRef.current?.scrollToEnd();
    linkAccount(input);
  }

  return (
    <ScreenScroll ref={scrollRef} className="gap-3 pt-2">
      <TextField
        {...form.getFieldProps('address', 'password')}
        placeholder={t('fields.address.placeholder')}
        inputMode="email"
        autoComplete="email"
      />
      <ProviderHint address={form.values.address} />
      <PasswordField
        {...form.getFieldProps('password')}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ServerFields form={form} />
      {error && <ConnectionErrorBanner error={error} />}
      <TextButton
        label={isPending ? t('add.connecting') : t('add.connect')}
        busy={isPending}
        onPress={submitForm}
      />
      <DiscardGuard hasUnsavedChanges={form.hasTypedText && !isSuccess} />
    </ScreenScroll>
  );
}
