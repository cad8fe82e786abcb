import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../hooks/useErrorText';
import { useFlags } from '../../../hooks/useFlags';
import { useDeleteUser, useExportUserData } from '../../../hooks/useUserData';
import { showErrorToast } from '../../../services/api/errorText';
import { SettingsRow } from '../../settings/SettingsRow';
import { Banner, colours, ConfirmDialog } from '../../ui';

export function ExportDataRow() {
  const { t } = useTranslation('settings');
  const { mutate: exportUserData, isPending } = useExportUserData();

  function startExport() {
    if (!isPending) exportUserData(undefined, { onError: showErrorToast });
  }

  return (
    <SettingsRow
      icon="download-outline"
      title={t('export.title')}
      subtitle={t('export.summary')}
      busy={isPending}
      onPress={startExport}
    />
  );
}

export function DeleteUserRow() {
  const { t } = useTranslation('settings');
  const getErrorText = useErrorText();
  const { data: flags } = useFlags();
  const deletion = useDeleteUser();
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog() {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <SettingsRow
        icon="trash-outline"
        iconColour={colours.danger}
        title={t('deleteUser.action')}
        subtitle={t('deleteUser.summary')}
        onPress={openDialog}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('deleteUser.title')}
        message={t('deleteUser.message')}
        confirmLabel={t('deleteUser.confirm')}
        busy={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        {flags?.subscription && <Banner tone="warning" title={t('deleteUser.subscription')} />}
        {deletion.error && <Banner tone="danger" {...getErrorText(deletion.error)} />}
      </ConfirmDialog>
    </>
  );
}
