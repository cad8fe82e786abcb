import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, Pressable } from 'react-native';
import {
  AppText,
  BottomBar,
  colours,
  Icon,
  mergeClasses,
  Pill,
  PILL_MAX_FONT_SCALE,
  type IconName,
} from '../ui';
import { useIsWideScreen } from '../ui/useIsWideScreen';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Inbox: { active: 'mail', inactive: 'mail-outline' },
  Todos: { active: 'checkbox', inactive: 'checkbox-outline' },
  Settings: { active: 'settings', inactive: 'settings-outline' },
};

/** The left pill of the bottom bar. Its padding leaves room for the screen's `mainAction` pill. */
export function FloatingTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const hasMainAction = state.routes[state.index]?.name !== 'Settings';
  const isWideScreen = useIsWideScreen();
  return (
    <BottomBar
      className={mergeClasses(
        'items-start',
        hasMainAction && 'pr-[76px]',
        isWideScreen && 'self-start',
      )}
    >
      <Pill role="tablist" className="max-w-full">
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParamList}
            label={descriptors[route.key]?.options.title}
            isSelected={index === state.index}
            onPress={() => {
              const event = navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              if (index !== state.index && !event.defaultPrevented) {
                navigation.navigate(route.name, route.params);
              }
            }}
          />
        ))}
      </Pill>
    </BottomBar>
  );
}

interface TabButtonProps {
  name: keyof TabParamList;
  label: string | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, label, isSelected, onPress }: TabButtonProps) {
  return (
    <Pressable
      // iOS has no accessibility trait for a tab.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isSelected}
      className={mergeClasses(
        'h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-full active:opacity-70',
        isSelected && 'shrink bg-raised px-4',
      )}
      onPress={onPress}
    >
      <Icon
        name={isSelected ? TAB_ICONS[name].active : TAB_ICONS[name].inactive}
        colour={isSelected ? colours.accent : colours.muted}
      />
      {isSelected && (
        <AppText
          numberOfLines={1}
          maxFontSizeMultiplier={PILL_MAX_FONT_SCALE}
          className="shrink font-semibold text-md"
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}
