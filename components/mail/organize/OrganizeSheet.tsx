import type { MessageHeader } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrganizeOptions } from '../../../hooks/useOrganizeOptions';
import type { MailOperation } from '../../../utils/mailActions';
import { BottomSheet, OptionRow, type OptionRowProps } from '../../ui';
import { LabelOptions, MoveOptions } from './FolderOptions';
import { FutureTimeOptions } from '../FutureTimeOptions';

interface OrganizeSheetProps {
  rows: MessageHeader[];
  extraOptions: OptionRowProps[];
  onSelect: (operation: MailOperation) => void;
  onClose: () => void;
}

/** One sheet changes its content, because iOS cannot present a modal while it dismisses another. */
export function OrganizeSheet({ rows, extraOptions, onSelect, onClose }: OrganizeSheetProps) {
  const { t } = useTranslation('mail', { keyPrefix: 'action' });
  const [step, setStep] = useState<'more' | 'move' | 'labels' | 'snooze'>('more');
  const options = useOrganizeOptions(rows);

  return (
    <BottomSheet visible title={t(step)} onClose={onClose}>
      {step === 'move' && <MoveOptions options={options} onSelect={onSelect} />}
      {step === 'labels' && <LabelOptions options={options} onSelect={onSelect} />}
      {step === 'snooze' && (
        <FutureTimeOptions
          confirmLabel={t('snooze')}
          onSelect={(until) => onSelect({ action: 'snooze', until })}
        />
      )}
      {step === 'more' && (
        <>
          {options.canSnooze && (
            <OptionRow icon="time-outline" label={t('snooze')} onPress={() => setStep('snooze')} />
          )}
          {options.isSnoozed && (
            <OptionRow
              icon="arrow-undo-outline"
              label={t('unsnooze')}
              onPress={() => onSelect({ action: 'unsnooze' })}
            />
          )}
          <OptionRow icon="folder-outline" label={t('move')} onPress={() => setStep('move')} />
          {options.canLabel && (
            <OptionRow
              icon="pricetag-outline"
              label={t('labels')}
              onPress={() => setStep('labels')}
            />
          )}
          {options.isSpam ? (
            <OptionRow
              icon="shield-checkmark-outline"
              label={t('notSpam')}
              onPress={() => onSelect({ action: 'move', folder: 'inbox' })}
            />
          ) : (
            <OptionRow
              icon="ban-outline"
              label={t('spam')}
              onPress={() => onSelect({ action: 'spam' })}
            />
          )}
          {extraOptions.map((option) => (
            <OptionRow
              key={option.label}
              {...option}
              onPress={() => {
                onClose();
                option.onPress();
              }}
            />
          ))}
        </>
      )}
    </BottomSheet>
  );
}
