import { useTranslation } from 'react-i18next';
import { countUnsentWork } from '../../store/userStores';
import { Banner } from '../ui';

/** Warns of the changes that a sign-out would erase, if there are any. */
export function UnsentWorkWarning() {
  const { t } = useTranslation('settings');
  const count = countUnsentWork();
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      title={t('signOut.unsentTitle', { count })}
      message={t('signOut.unsentMessage')}
    />
  );
}
