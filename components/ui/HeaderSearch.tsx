import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, TextInput } from 'react-native';
import { IconButton } from './IconButton';
import { PILL_MAX_FONT_SCALE } from './PillBar';
import { colours } from './theme';

export interface HeaderSearchProps {
  value: string;
  /** Also the field's label. */
  placeholder: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
  onSubmit?: () => void;
}

/** The search field that takes over the header's left pill. */
export function HeaderSearch({
  value,
  placeholder,
  onChangeText,
  onClose,
  onSubmit,
}: HeaderSearchProps) {
  const { t } = useTranslation();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <>
      <IconButton
        icon="arrow-back"
        label={t('closeSearch')}
        colour={colours.primary}
        onPress={onClose}
      />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        className="h-11 min-w-0 flex-1 py-0 pr-2 font-normal text-[16px] text-primary web:outline-none"
        value={value}
        placeholder={placeholder}
        placeholderTextColor={colours.muted}
        selectionColor={colours.accent}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={PILL_MAX_FONT_SCALE}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={value === ''}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label={t('clearSearch')} onPress={() => onChangeText('')} />
      )}
    </>
  );
}
