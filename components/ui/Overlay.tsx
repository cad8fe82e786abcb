import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floatingStyles } from './floatingStyles';
import { ANIMATION_DURATION_MS, sizes } from './theme';

const PLACEMENTS = {
  bottom: { className: 'flex-1 items-center justify-end', maxWidth: 560, entryOffset: 64 },
  centre: {
    className: 'flex-1 items-center justify-center px-6 pb-6',
    maxWidth: 380,
    entryOffset: 12,
  },
};

export interface OverlayProps {
  /** The dialog's name for screen readers. */
  label: string;
  placement: keyof typeof PLACEMENTS;
  /** Called for a press outside, Android's back button, Escape and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** The modal layer of sheets and dialogs. Modal moves the focus in, and back when it unmounts. */
export function Overlay({ label, placement, onClose, children }: OverlayProps) {
  const { className, maxWidth, entryOffset } = PLACEMENTS[placement];
  const { top } = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * entryOffset }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          className="flex-1 bg-scrim/75 web:cursor-default web:outline-none"
          onPress={onClose}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        className="flex-1"
        style={floatingStyles.touchTransparent}
      >
        <View
          className={className}
          style={[floatingStyles.touchTransparent, { paddingTop: top + sizes.screenMargin }]}
          onAccessibilityEscape={onClose}
        >
          <Animated.View style={[{ width: '100%', maxWidth, flexShrink: 1 }, contentStyle]}>
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
