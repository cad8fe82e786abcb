import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../../hooks/useOutbox';
import { OptionRow } from '../ui';

interface OutboxOptionRowProps {
  /** Called before the Outbox opens, to close the sheet that holds the row. */
  onOpen: () => void;
}

export function OutboxOptionRow({ onOpen }: OutboxOptionRowProps) {
  const { t } = useTranslation(['compose', 'mail']);
  const navigation = useNavigation();
  const { unsentCount } = useOutbox();
  return (
    <OptionRow
      icon="hourglass-outline"
      label={t('outbox.title')}
      detail={unsentCount > 0 ? t('mail:number', { value: unsentCount }) : undefined}
      onPress={() => {
        onOpen();
        navigation.navigate('Outbox');
      }}
    />
  );
}
