import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';
import { HeaderSearch, type HeaderSearchProps } from './HeaderSearch';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { mergeClasses } from './mergeClasses';
import { PILL_MAX_FONT_SCALE, PillBar } from './PillBar';
import { colours } from './theme';

/** Below this width, a title beside actions takes less room. */
const COMPACT_WIDTH = 360;

export interface HeaderBarProps {
  title?: string;
  subtitle?: string;
  /** Makes the title a button with a chevron. `label` says what it opens. */
  titleAction?: { label: string; onPress: () => void };
  /** Shows a back arrow before the title. */
  onBack?: () => void;
  /** Shows a cross before the title. */
  onClose?: () => void;
  /** The IconButtons of the right pill. */
  actions?: ReactNode;
  /** While set, a search field replaces the content of the left pill. */
  search?: HeaderSearchProps;
}

export function HeaderBar(props: HeaderBarProps) {
  const { title, onBack, onClose, actions, search } = props;
  const { t } = useTranslation();

  if (search) {
    return <PillBar left={<HeaderSearch {...search} />} leftClassName="flex-1" right={actions} />;
  }
  const left = (
    <>
      {onBack && (
        <IconButton icon="arrow-back" label={t('back')} colour={colours.primary} onPress={onBack} />
      )}
      {onClose && (
        <IconButton icon="close" label={t('close')} colour={colours.primary} onPress={onClose} />
      )}
      {title ? <HeaderTitle {...props} /> : null}
    </>
  );
  return <PillBar left={left} leftClassName="shrink" right={actions} />;
}

function HeaderTitle({ title, subtitle, titleAction, onBack, onClose, actions }: HeaderBarProps) {
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH && Boolean(actions);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: PILL_MAX_FONT_SCALE };
  return (
    <View
      className={mergeClasses(
        'min-h-11 shrink justify-center pr-4',
        onBack || onClose ? 'pl-1' : 'pl-4',
        isCompact && (onBack || onClose ? 'pl-0 pr-2' : 'pl-2 pr-1'),
      )}
    >
      <View className="flex-row items-center gap-1">
        <AppText
          role="heading"
          className={mergeClasses('shrink font-bold', !isCompact && 'text-xl')}
          {...textProps}
        >
          {title}
        </AppText>
        {titleAction && <Icon name="chevron-down" size={16} />}
      </View>
      {subtitle ? (
        <AppText className="text-xs text-muted" {...textProps}>
          {subtitle}
        </AppText>
      ) : null}
      {/* A sibling of the texts, because a button's label would hide them from screen readers. */}
      {titleAction && (
        <Pressable
          role="button"
          aria-label={titleAction.label}
          className="absolute inset-0 rounded-full active:bg-white/10"
          onPress={titleAction.onPress}
        />
      )}
    </View>
  );
}
