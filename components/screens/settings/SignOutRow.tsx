import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../hooks/useErrorText';
import { useSignOut } from '../../../hooks/useSignOut';
import { SettingsRow } from '../../settings/SettingsRow';
import { UnsentWorkWarning } from '../../settings/UnsentWorkWarning';
import { Banner, ConfirmDialog, SwitchRow } from '../../ui';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SettingsRow
        icon="log-out-outline"
        title={t('signOut.action')}
        subtitle={t('signOut.summary')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutDialog onCancel={() => setIsConfirming(false)} />}
    </>
  );
}

interface SignOutDialogProps {
  onCancel: () => void;
}

function SignOutDialog({ onCancel }: SignOutDialogProps) {
  const { t } = useTranslation('settings');
  const getErrorText = useErrorText();
  const { mutate: signOut, error, isPending } = useSignOut();
  const [everywhere, setEverywhere] = useState(false);
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      busy={isPending}
      onConfirm={() => signOut({ everywhere })}
      onCancel={onCancel}
    >
      <UnsentWorkWarning />
      <SwitchRow title={t('signOut.everywhere')} value={everywhere} onChange={setEverywhere} />
      {error && <Banner tone="danger" {...getErrorText(error)} />}
    </ConfirmDialog>
  );
}
