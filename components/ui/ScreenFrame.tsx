import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from './Backdrop';
import { BottomBar } from './BottomBar';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { PillBar } from './PillBar';

export interface ScreenFrameProps extends HeaderBarProps {
  /** Fixed below the header, without side margins: a ChipRow, banners. */
  belowHeader?: ReactNode;
  /** The bottom left pill. A tab's screen omits it, because the tabs are there. */
  footerActions?: ReactNode;
  /** The bottom right pill: a primary IconButton, or a TextButton with `pill`. */
  mainAction?: ReactNode;
  /** A ScreenScroll, a state view, or a list that takes `useContentInsets()`. */
  children: ReactNode;
}

/** The shell of a screen: gradient, safe area, keyboard avoidance, header and floating footer. */
export function ScreenFrame({
  belowHeader,
  footerActions,
  mainAction,
  children,
  ...headerProps
}: ScreenFrameProps) {
  const { top } = useSafeAreaInsets();
  return (
    <Backdrop>
      <KeyboardAvoidingView behavior="padding" className="w-full max-w-content flex-1 self-center">
        <View className="z-10 px-4 pb-2" style={{ paddingTop: Math.max(top + 4, 16) }}>
          <HeaderBar {...headerProps} />
        </View>
        {belowHeader}
        <View className="flex-1">{children}</View>
      </KeyboardAvoidingView>
      <BottomBar>
        <PillBar left={footerActions} right={mainAction} rightClassName="shrink" />
      </BottomBar>
    </Backdrop>
  );
}
