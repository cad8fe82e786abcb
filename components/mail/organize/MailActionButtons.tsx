import type { MessageHeader } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { runUndoableAction } from '../../../services/mail/mailActionQueue';
import type { MailOperation } from '../../../utils/mailActions';
import { getRowUnreadIds } from '../../../utils/messageFilter';
import { IconButton, type OptionRowProps } from '../../ui';
import { getArchiveToggle } from '../archiveToggle';
import { OrganizeSheet } from './OrganizeSheet';

interface MailActionButtonsProps {
  rows: MessageHeader[];
  /** The screen's own entries of the "More actions" sheet. */
  extraOptions?: OptionRowProps[];
  /** An open conversation counts as read, even before it has been marked. */
  isOpen?: boolean;
  onAction: (operation: MailOperation) => void;
}

/** The header buttons for an open conversation or a selection. */
export function MailActionButtons({
  rows,
  extraOptions = [],
  isOpen = false,
  onAction,
}: MailActionButtonsProps) {
  const { t } = useTranslation('mail');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const archiveToggle = getArchiveToggle(rows);
  const hasUnread = !isOpen && rows.some((row) => getRowUnreadIds(row).length > 0);

  function runOperation(operation: MailOperation) {
    setIsSheetOpen(false);
    onAction(operation);
    runUndoableAction(operation, rows);
  }

  return (
    <>
      <IconButton
        icon={`${archiveToggle.icon}-outline`}
        label={t(archiveToggle.labelKey)}
        onPress={() => runOperation(archiveToggle.operation)}
      />
      {hasUnread ? (
        <IconButton
          icon="mail-open-outline"
          label={t('action.read')}
          onPress={() => runOperation({ action: 'read' })}
        />
      ) : (
        <IconButton
          icon="mail-unread-outline"
          label={t('action.unread')}
          onPress={() => runOperation({ action: 'unread' })}
        />
      )}
      {rows.some(({ folder }) => folder !== 'trash') && (
        <IconButton
          icon="trash-outline"
          label={t('action.trash')}
          onPress={() => runOperation({ action: 'trash' })}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('action.more')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OrganizeSheet
          rows={rows}
          extraOptions={extraOptions}
          onSelect={runOperation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
