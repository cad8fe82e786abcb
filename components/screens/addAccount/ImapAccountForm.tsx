import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { useLinkAccount } from '../../../hooks/useAccounts';
import { useErrorText } from '../../../hooks/useErrorText';
import { useImapForm } from '../../../hooks/useImapForm';
import { DiscardGuard } from '../../navigation/DiscardGuard';
import { PasswordField } from '../../settings/PasswordField';
import { ProviderHint } from '../../settings/ProviderHint';
import { Banner, ScreenScroll, TextButton, TextField } from '../../ui';
import { ServerFields } from './ServerFields';

interface ImapAccountFormProps {
  onLinked?: () => void;
}

export function ImapAccountForm({ onLinked }: ImapAccountFormProps) {
  const { t } = useTranslation('accounts');
  const getErrorText = useErrorText();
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
      {error && <Banner tone="danger" {...getErrorText(error)} />}
      <TextButton
        label={isPending ? t('add.connecting') : t('add.connect')}
        busy={isPending}
        onPress={submitForm}
      />
      <DiscardGuard hasUnsavedChanges={form.hasTypedText && !isSuccess} />
    </ScreenScroll>
  );
}
