import { emailAddressSchema } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorText } from '../../../hooks/useErrorText';
import { useRequestSignInMail } from '../../../hooks/useSignIn';
import { useSessionStore } from '../../../store/session';
import { Banner, TextButton, TextField } from '../../ui';

interface EmailFormProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Receives the normalized address. */
  onMailSent: (email: string) => void;
}

export function EmailForm({ value, onChangeText, onMailSent }: EmailFormProps) {
  const { t } = useTranslation('welcome');
  const getErrorText = useErrorText();
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);
  const mailRequest = useRequestSignInMail();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const email = emailAddressSchema.safeParse(value).data;

  function submitEmail() {
    setWasSubmitted(true);
    if (!email || mailRequest.isPending) return;
    mailRequest.mutate(email, { onSuccess: () => onMailSent(email) });
  }

  return (
    <View className="gap-2.5">
      {mailRequest.error && <Banner tone="danger" {...getErrorText(mailRequest.error)} />}
      {hasSessionExpired && !mailRequest.error && (
        <Banner title={t('expired.title')} message={t('expired.message')} />
      )}
      <TextField
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        value={value}
        error={wasSubmitted && !email ? t('email.invalid') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={onChangeText}
        onSubmitEditing={submitEmail}
      />
      <TextButton label={t('email.submit')} busy={mailRequest.isPending} onPress={submitEmail} />
    </View>
  );
}
