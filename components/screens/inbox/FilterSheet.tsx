import { useTranslation } from 'react-i18next';
import type { MailboxSelection } from '../../../hooks/useMailboxSelection';
import { QUICK_FILTERS } from '../../../utils/messageFilter';
import { BottomSheet, colours, Icon, SwitchRow } from '../../ui';

const ICONS = { unread: 'mail-unread-outline', hasAttachment: 'attach' } as const;

interface FilterSheetProps {
  selection: MailboxSelection;
  onClose: () => void;
}

export function FilterSheet({ selection, onClose }: FilterSheetProps) {
  const { t } = useTranslation('mail', { keyPrefix: 'filter' });
  return (
    <BottomSheet visible title={t('title')} onClose={onClose}>
      {QUICK_FILTERS.map((name) => (
        <SwitchRow
          key={name}
          title={t(name)}
          leading={<Icon name={ICONS[name]} size={20} colour={colours.accent} />}
          value={Boolean(selection.filter[name])}
          onChange={() => {
            onClose();
            selection.toggleQuickFilter(name);
          }}
        />
      ))}
    </BottomSheet>
  );
}
