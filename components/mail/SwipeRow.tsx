import { selectionAsync } from 'expo-haptics';
import {
  createContext,
  memo,
  use,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText, colours, Icon, type IconName } from '../ui';

const ACTIVATION_DISTANCE = 14;
const TRIGGER_DISTANCE = 88;
/** A release counts the distance that its velocity would add in this time. */
const FLING_SECONDS = 0.05;
const SETTLE_ANIMATION = { duration: 150 };
const PANEL_GAP = 6;

export interface SwipeAction {
  label: string;
  icon: IconName;
  colour: string;
  onTrigger: () => void;
}

interface SwipeItem {
  /** The item's identity. A recycled row does not inherit the swipe of its previous item. */
  itemKey: string;
  /** A swipe to the right, which slides the row out. */
  rightSwipe: SwipeAction;
  /** A swipe to the left, after which the row returns. */
  leftSwipe: SwipeAction;
}

interface SwipeRowProps extends SwipeItem {
  enabled: boolean;
  /** A mouse drag ends in a click, so the content must ignore presses while `isSwiping`. */
  children: (isSwiping: boolean) => ReactNode;
}

function playThresholdHaptic(): void {
  void selectionAsync();
}

/** Passes a row's content around SwipeSurface, so that recycling does not update its gesture. */
const SwipeContentContext = createContext<ReactNode>(null);

function SwipeContent() {
  return use(SwipeContentContext);
}

/** Unlike ReanimatedSwipeable, this needs no remount to be recycled, and mounts no idle panels. */
export function SwipeRow({ enabled, children, ...item }: SwipeRowProps) {
  const [swipedItem, setSwipedItem] = useState<SwipeItem | null>(null);
  const isSwiping = swipedItem?.itemKey === item.itemKey;
  const currentItem = useRef(item);
  const itemAtStart = useRef(item);
  useLayoutEffect(() => {
    currentItem.current = item;
  });

  const startSwipe = useCallback(() => {
    itemAtStart.current = currentItem.current;
    setSwipedItem(currentItem.current);
  }, []);

  const finishSwipe = useCallback((distance: number) => {
    if (distance >= TRIGGER_DISTANCE) itemAtStart.current.rightSwipe.onTrigger();
    if (distance <= -TRIGGER_DISTANCE) itemAtStart.current.leftSwipe.onTrigger();
    setSwipedItem(null);
  }, []);

  return (
    <SwipeContentContext value={children(isSwiping)}>
      <SwipeSurface
        enabled={enabled}
        swipedItem={isSwiping ? swipedItem : null}
        onStart={startSwipe}
        onFinish={finishSwipe}
      />
    </SwipeContentContext>
  );
}

interface SwipeSurfaceProps {
  enabled: boolean;
  /** Null while the row is at rest. */
  swipedItem: SwipeItem | null;
  onStart: () => void;
  onFinish: (distance: number) => void;
}

const SwipeSurface = memo(function SwipeSurface({
  enabled,
  swipedItem,
  onStart,
  onFinish,
}: SwipeSurfaceProps) {
  const { width: windowWidth } = useWindowDimensions();
  const isSwiping = swipedItem !== null;
  const offset = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useLayoutEffect(() => (isSwiping ? () => offset.set(0) : undefined), [isSwiping, offset]);

  const pan = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(onStart))
    .onUpdate(({ translationX }) => {
      const wasPastThreshold = Math.abs(offset.get()) >= TRIGGER_DISTANCE;
      const isPastThreshold = Math.abs(translationX) >= TRIGGER_DISTANCE;
      if (isPastThreshold !== wasPastThreshold) scheduleOnRN(playThresholdHaptic);
      offset.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = isCompleted ? translationX + velocityX * FLING_SECONDS : 0;
      const finalOffset = distance >= TRIGGER_DISTANCE ? windowWidth : 0;
      offset.set(withTiming(finalOffset, SETTLE_ANIMATION, () => scheduleOnRN(onFinish, distance)));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={[styles.row, isSwiping && styles.clipped]}>
        {isSwiping && <SwipePanel action={swipedItem.rightSwipe} direction={1} offset={offset} />}
        {isSwiping && <SwipePanel action={swipedItem.leftSwipe} direction={-1} offset={offset} />}
        <Animated.View style={contentStyle}>
          <SwipeContent />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

interface SwipePanelProps {
  action: SwipeAction;
  /** The sign of the offsets that reveal this panel. */
  direction: 1 | -1;
  offset: SharedValue<number>;
}

/** Fills only the uncovered width, because the row above it is translucent. */
function SwipePanel({ action, direction, offset }: SwipePanelProps) {
  const { colour } = action;
  const panelStyle = useAnimatedStyle(() => {
    const distance = offset.get() * direction;
    return {
      width: Math.max(distance - PANEL_GAP, 0),
      backgroundColor: distance >= TRIGGER_DISTANCE ? colour : colours.raised,
    };
  });
  return (
    <Animated.View
      aria-hidden
      style={[styles.panel, direction > 0 ? styles.left : styles.right, panelStyle]}
    >
      <View className="items-center gap-0.5 px-1" style={{ width: TRIGGER_DISTANCE - PANEL_GAP }}>
        <Icon name={action.icon} colour={colours.white} />
        <AppText allowFontScaling={false} className="text-center font-semibold text-xs text-white">
          {action.label}
        </AppText>
      </View>
    </Animated.View>
  );
}

// Animated.View ignores className.
const styles = StyleSheet.create({
  row: { marginBottom: 8 },
  clipped: { overflow: 'hidden', borderRadius: 12 },
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 12,
  },
  left: { left: 0, alignItems: 'flex-start' },
  right: { right: 0, alignItems: 'flex-end' },
});
