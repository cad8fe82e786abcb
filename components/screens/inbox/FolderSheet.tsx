import { folderRoleSchema, type Folder, type MailAccount } from '@letterdone/core';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { FOLDER_ICONS } from '../../mail/folderIcons';
import { BottomSheet, OptionRow, SectionHeading } from '../../ui';

interface FolderSheetProps {
  accounts: MailAccount[];
  /** The folders and labels without a role, which are listed under their account. */
  customFolders: Folder[];
  /** A role or a folder id. */
  selectedFolder: string;
  unreadCount: number;
  onSelect: (folder: string) => void;
  onClose: () => void;
}

export function FolderSheet({
  accounts,
  customFolders,
  selectedFolder,
  unreadCount,
  onSelect,
  onClose,
}: FolderSheetProps) {
  const { t } = useTranslation('mail');

  function getSelectionProps(folder: string) {
    return {
      selected: folder === selectedFolder,
      onPress: () => {
        onClose();
        onSelect(folder);
      },
    };
  }

  return (
    <BottomSheet visible title={t('folders')} onClose={onClose}>
      {folderRoleSchema.options.map((role) => (
        <OptionRow
          key={role}
          label={t(`folder.${role}`)}
          icon={FOLDER_ICONS[role]}
          detail={
            role === 'inbox' && unreadCount > 0
              ? t('unreadCount', { count: unreadCount })
              : undefined
          }
          {...getSelectionProps(role)}
        />
      ))}
      {accounts.map((account) => {
        const folders = customFolders.filter(({ accountId }) => accountId === account.id);
        return (
          <Fragment key={account.id}>
            {folders.length > 0 && <SectionHeading title={account.displayName} />}
            {folders.map(({ id, name }) => (
              <OptionRow
                key={id}
                label={name}
                icon={account.kind === 'google' ? 'pricetag-outline' : 'folder-outline'}
                iconColour={account.colour}
                {...getSelectionProps(id)}
              />
            ))}
          </Fragment>
        );
      })}
    </BottomSheet>
  );
}
