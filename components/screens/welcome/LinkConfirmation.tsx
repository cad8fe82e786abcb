import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, TextButton } from '../../ui';

interface LinkConfirmationProps {
  email: string;
  onConfirm: () => void;
  onChangeAddress: () => void;
}

/** Without this step, a link from a stranger would sign the reader in to the stranger's account. */
export function LinkConfirmation({ email, onConfirm, onChangeAddress }: LinkConfirmationProps) {
  const { t } = useTranslation('welcome');
  return (
    <View className="gap-2.5">
      <AppText className="pb-6 text-center text-lg text-secondary">{t('link.warning')}</AppText>
      <TextButton label={t('link.confirm', { email })} onPress={onConfirm} />
      <TextButton variant="plain" label={t('code.changeAddress')} onPress={onChangeAddress} />
    </View>
  );
}
