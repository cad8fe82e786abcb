import { useTranslation } from 'react-i18next';
import { LoadingState, ScreenFrame } from '../../ui';

export function TodoEditScreen() {
  const { t } = useTranslation('todos');
  return (
    <ScreenFrame title={t('edit.title')}>
      <LoadingState />
    </ScreenFrame>
  );
}
