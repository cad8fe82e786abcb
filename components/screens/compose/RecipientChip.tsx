import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { getRecipientLabel, isValidRecipient, type Recipient } from '../../../utils/recipients';
import { colours, OptionSheet, Tag } from '../../ui';

interface RecipientChipProps {
  recipient: Recipient;
  onEdit: () => void;
  onRemove: () => void;
}

export function RecipientChip({ recipient, onEdit, onRemove }: RecipientChipProps) {
  const { t } = useTranslation('compose', { keyPrefix: 'recipient' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = getRecipientLabel(recipient);
  const isValid = isValidRecipient(recipient);

  return (
    <>
      <Pressable
        role="button"
        className="min-h-11 min-w-11 max-w-full shrink justify-center active:opacity-60"
        onPress={() => setIsSheetOpen(true)}
      >
        <Tag
          label={label}
          icon={isValid ? undefined : 'alert-circle'}
          colour={isValid ? colours.primary : colours.danger}
        />
      </Pressable>
      {isSheetOpen && (
        <OptionSheet
          visible
          title={label}
          subtitle={recipient.name ? recipient.address : undefined}
          options={[
            { value: 'edit', label: t('edit'), icon: 'create-outline' },
            {
              value: 'remove',
              label: t('remove'),
              icon: 'close-circle-outline',
              destructive: true,
            },
          ]}
          onSelect={(value) => (value === 'edit' ? onEdit() : onRemove())}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
