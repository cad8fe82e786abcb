import { useTranslation } from 'react-i18next';
import { useDeviceDrafts } from '../../hooks/useDrafts';
import { listRecipients } from '../../utils/drafts';
import { getRecipientLabel } from '../../utils/recipients';
import { ListRow, Tile } from '../ui';
import { OutgoingSummary } from './OutgoingSummary';
import { useOpenCompose } from './useOpenCompose';

interface DeviceDraftsProps {
  accountId?: string;
}

/** Rows above the Drafts list, for drafts that the list lacks or has an older version of. */
export function DeviceDrafts({ accountId }: DeviceDraftsProps) {
  const { t } = useTranslation('compose');
  const openCompose = useOpenCompose();
  return useDeviceDrafts(accountId).map(({ id, draft }) => (
    <ListRow
      key={id}
      className="mb-2"
      contentClassName="items-start py-2.5"
      leading={<Tile icon="create-outline" />}
      onPress={() => openCompose({ draftId: id })}
    >
      <OutgoingSummary
        recipientLabels={listRecipients(draft).map(getRecipientLabel)}
        subject={draft.subject}
        accountId={draft.accountId}
        status={{ label: t('drafts.onDevice'), icon: 'phone-portrait-outline' }}
      />
    </ListRow>
  ));
}
