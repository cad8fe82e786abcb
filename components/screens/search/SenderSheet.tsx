import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchFilters } from '../../../utils/mailSearch';
import { BottomSheet, TextButton, TextField } from '../../ui';

interface SenderSheetProps {
  filters: SearchFilters;
  onChange: (changes: SearchFilters) => void;
  onClose: () => void;
}

export function SenderSheet({ filters, onChange, onClose }: SenderSheetProps) {
  const { t } = useTranslation('mail', { keyPrefix: 'search' });
  const [text, setText] = useState(filters.from ?? '');

  function applySender(from: string) {
    onClose();
    onChange({ from: from.trim() || undefined });
  }

  return (
    <BottomSheet
      visible
      title={t('from')}
      footer={
        <>
          <TextButton label={t('apply')} onPress={() => applySender(text)} />
          {filters.from !== undefined && (
            <TextButton variant="secondary" label={t('clear')} onPress={() => applySender('')} />
          )}
        </>
      }
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('fromHint')}
        value={text}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setText}
        onSubmitEditing={() => applySender(text)}
      />
    </BottomSheet>
  );
}
