import type { MessageHeader } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { runUndoableAction } from '../../../services/mailActionQueue';
import type { MailOperation } from '../../../utils/mailActions';
import { getArchiveToggle } from '../../mail/archiveToggle';
import { IconButton } from '../../ui';

interface MessageActionsProps {
  header: MessageHeader;
  onClose: () => void;
}

/** The buttons of the header's right pill. */
export function MessageActions({ header, onClose }: MessageActionsProps) {
  const { t } = useTranslation('mail');
  const archiveToggle = getArchiveToggle(header);

  function runAndClose(operation: MailOperation) {
    onClose();
    runUndoableAction({ operation, rows: [header] });
  }

  return (
    <>
      <IconButton
        icon={`${archiveToggle.icon}-outline`}
        label={t(archiveToggle.labelKey)}
        onPress={() => runAndClose(archiveToggle.operation)}
      />
      <IconButton
        icon="mail-unread-outline"
        label={t('action.unread')}
        onPress={() => runAndClose({ action: 'unread' })}
      />
      {header.folder !== 'trash' && (
        <IconButton
          icon="trash-outline"
          label={t('action.trash')}
          onPress={() => runAndClose({ action: 'trash' })}
        />
      )}
    </>
  );
}
