import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { MailboxSelection } from '../../../hooks/useMailboxSelection';
import { OutboxOptionRow } from '../../compose/OutboxOptionRow';
import { FOLDER_ICONS } from '../../mail/folderIcons';
import { BottomSheet, OptionRow, SectionHeading } from '../../ui';

interface FolderSheetProps {
  selection: MailboxSelection;
  unreadCount: number;
  onClose: () => void;
}

export function FolderSheet({ selection, unreadCount, onClose }: FolderSheetProps) {
  const { accounts, standardFolders, customFolders, filter, selectFolder } = selection;
  const { t } = useTranslation('mail');

  function getSelectionProps(folder: string) {
    return {
      selected: folder === filter.folder,
      onPress: () => {
        onClose();
        selectFolder(folder);
      },
    };
  }

  return (
    <BottomSheet visible title={t('folders')} onClose={onClose}>
      {standardFolders.map((name) => (
        <OptionRow
          key={name}
          label={t(`folder.${name}`)}
          icon={FOLDER_ICONS[name]}
          detail={
            name === 'inbox' && unreadCount > 0
              ? t('unreadCount', { count: unreadCount })
              : undefined
          }
          {...getSelectionProps(name)}
        />
      ))}
      <OutboxOptionRow onOpen={onClose} />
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
