import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ListRow, type ListRowProps } from './ListRow';
import { mergeClasses } from './mergeClasses';
import { ANIMATION_DURATION_MS } from './theme';

const THUMB_TRAVEL = 18;

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'subtitle' | 'subtitleLineCount' | 'leading' | 'className'
> {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is a switch as a whole, so that its text is part of the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  const track = (
    <View
      className={mergeClasses(
        'w-11 items-start rounded-full border p-0.5',
        value ? 'border-accent-strong bg-accent-strong' : 'border-outline bg-raised',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-5 w-5 rounded-full bg-white" />
      </Animated.View>
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      trailing={track}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}
