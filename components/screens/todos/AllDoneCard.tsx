import { useTranslation } from 'react-i18next';
import { AppText, colours, Icon, Panel } from '../../ui';

/** Precedes Completed while no to-do is open. */
export function AllDoneCard() {
  const { t } = useTranslation('todos');
  return (
    <Panel className="mb-2 items-center gap-2 px-6 py-10">
      <Icon name="checkmark-done-circle-outline" size={56} colour={colours.success} />
      <AppText role="heading" className="text-center font-bold text-xl">
        {t('empty.allDone')}
      </AppText>
      <AppText className="max-w-xs text-center text-secondary">{t('empty.message')}</AppText>
    </Panel>
  );
}
