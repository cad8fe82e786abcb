import { ACCOUNT_COLOURS } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText, colours, Icon } from '../../ui';

interface ColourPickerProps {
  value: string;
  /** The colours of the other accounts, which are not offered. */
  usedColours: string[];
  onChange: (colour: string) => void;
}

export function ColourPicker({ value, usedColours, onChange }: ColourPickerProps) {
  const { t } = useTranslation('accounts');
  const availableColours = ACCOUNT_COLOURS.filter(
    (colour) => colour === value || !usedColours.includes(colour),
  );
  return (
    <View className="gap-0.5">
      <AppText className="px-1 font-semibold text-sm text-secondary">{t('edit.colour')}</AppText>
      <View role="radiogroup" aria-label={t('edit.colour')} className="flex-row flex-wrap">
        {availableColours.map((colour) => (
          <Pressable
            key={colour}
            role="radio"
            aria-checked={colour === value}
            aria-label={t(`colourNames.${colour}`)}
            className="h-11 w-1/5 max-w-[72px] items-center p-0.5 active:opacity-70"
            onPress={() => onChange(colour)}
          >
            <View
              className="h-10 w-10 items-center justify-center rounded-full"
              style={{ backgroundColor: colour }}
            >
              {colour === value && <Icon name="checkmark" size={20} colour={colours.background} />}
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
