import { ApiError, SIGN_IN_CODE_LENGTH } from '@letterdone/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorText } from '../../../hooks/useErrorText';
import { useRequestSignInMail, useCompleteSignIn } from '../../../hooks/useSignIn';
import { extractDigits } from '../../../utils/digits';
import { AppText, Banner, TextButton, TextField } from '../../ui';

interface CodeFormProps {
  email: string;
  /** The code of an opened sign-in link, which is submitted at once. */
  linkCode?: string;
  onChangeAddress: () => void;
}

export function CodeForm({ email, linkCode, onChangeAddress }: CodeFormProps) {
  const { t } = useTranslation('welcome');
  const getErrorText = useErrorText();
  const mailRequest = useRequestSignInMail();
  const { mutate: verifyCode, ...verification } = useCompleteSignIn();
  const [code, setCode] = useState(linkCode ?? '');
  const [isIncomplete, setIsIncomplete] = useState(false);

  useEffect(() => {
    if (linkCode) verifyCode({ email, code: linkCode });
  }, [email, linkCode, verifyCode]);

  function submitCode(digits: string) {
    setIsIncomplete(digits.length < SIGN_IN_CODE_LENGTH);
    if (digits.length < SIGN_IN_CODE_LENGTH || verification.isPending) return;
    mailRequest.reset();
    verifyCode({ email, code: digits });
  }

  function changeCode(text: string) {
    const digits = extractDigits(text).slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH) submitCode(digits);
  }

  function resendMail() {
    setCode('');
    setIsIncomplete(false);
    verification.reset();
    mailRequest.mutate(email);
  }

  const error = verification.error ?? mailRequest.error;
  const isCodeRejected = error instanceof ApiError && error.code === 'invalid_code';
  const rejectionText = isCodeRejected ? t('code.rejected') : undefined;

  return (
    <View className="gap-2.5">
      <AppText className="pb-6 text-center text-lg text-secondary">
        {t('code.instructions', { email })}
      </AppText>
      {error && !isCodeRejected && <Banner tone="danger" {...getErrorText(error)} />}
      {mailRequest.isSuccess && (
        <Banner
          icon="mail-outline"
          title={t('code.resent.title')}
          message={t('code.resent.message')}
        />
      )}
      <TextField
        label={t('code.label')}
        value={code}
        error={isIncomplete ? t('code.incomplete') : rejectionText}
        inputClassName="text-center font-semibold text-[24px] tracking-[8px]"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus={!linkCode}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
      />
      <TextButton
        label={t('code.submit')}
        busy={verification.isPending}
        onPress={() => submitCode(code)}
      />
      <View>
        <TextButton
          variant="plain"
          label={t('code.resend')}
          busy={mailRequest.isPending}
          onPress={resendMail}
        />
        <TextButton variant="plain" label={t('code.changeAddress')} onPress={onChangeAddress} />
      </View>
    </View>
  );
}
