import { useTranslation } from 'react-i18next';
import { useAskAi } from '../../../hooks/useAskAi';
import type { RowSelection } from '../../../hooks/useRowSelection';
import type { OptionRowProps } from '../../ui';
import { MailActionButtons } from './MailActionButtons';

interface SelectionActionsProps {
  selection: RowSelection;
  /** The number of rows that the list has loaded. */
  rowCount: number;
}

export function SelectionActions({ selection, rowCount }: SelectionActionsProps) {
  const { selectedRows, selectAll, clearSelection } = selection;
  const { t } = useTranslation('mail');
  const askAi = useAskAi(selectedRows);
  const extraOptions: OptionRowProps[] = [];
  if (askAi) extraOptions.push({ icon: 'sparkles', ...askAi });
  if (selectedRows.length < rowCount) {
    const label = t('action.selectAll', { count: rowCount });
    extraOptions.push({ icon: 'checkmark-done', label, onPress: selectAll });
  }
  return (
    <MailActionButtons rows={selectedRows} extraOptions={extraOptions} onAction={clearSelection} />
  );
}
