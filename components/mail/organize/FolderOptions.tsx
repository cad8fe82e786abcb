import { useTranslation } from 'react-i18next';
import type { OrganizeOptions } from '../../../hooks/useOrganizeOptions';
import type { MailOperation } from '../../../utils/mailActions';
import { AppText, colours, Icon, ListRow, OptionRow } from '../../ui';
import { FOLDER_ICONS } from '../folderIcons';
import { NewFolderOption } from './NewFolderOption';

interface FolderOptionsProps {
  options: OrganizeOptions;
  onSelect: (operation: MailOperation) => void;
}

export function MoveOptions({ options, onSelect }: FolderOptionsProps) {
  const { t } = useTranslation('mail');
  const moveToFolder = (name: string) =>
    onSelect({ action: 'move', ...options.resolveFolder(name) });
  return (
    <>
      {options.canCreateFolder && (
        <NewFolderOption
          label={options.canLabel ? t('newFolder.label') : t('newFolder.folder')}
          onSubmit={moveToFolder}
        />
      )}
      {options.destinationRoles.map((role) => (
        <OptionRow
          key={role}
          icon={FOLDER_ICONS[role]}
          label={t(`folder.${role}`)}
          onPress={() => onSelect({ action: 'move', folder: role })}
        />
      ))}
      {options.destinationFolders.map(({ id, name }) => (
        <OptionRow
          key={id}
          icon={options.canLabel ? 'pricetag-outline' : 'folder-outline'}
          label={name}
          onPress={() => moveToFolder(name)}
        />
      ))}
    </>
  );
}

export function LabelOptions({ options, onSelect }: FolderOptionsProps) {
  const { t } = useTranslation('mail');
  return (
    <>
      <NewFolderOption
        label={t('newFolder.label')}
        onSubmit={(name) => onSelect({ action: 'label', ...options.resolveFolder(name) })}
      />
      {options.labels.map(({ id, name, isApplied }) => (
        <ListRow
          key={id}
          role="checkbox"
          aria-checked={isApplied}
          leading={
            <Icon
              name={isApplied ? 'checkbox' : 'square-outline'}
              size={20}
              colour={colours.accent}
            />
          }
          onPress={() =>
            onSelect({ action: isApplied ? 'unlabel' : 'label', ...options.resolveFolder(name) })
          }
        >
          <AppText className="font-medium">{name}</AppText>
        </ListRow>
      ))}
    </>
  );
}
