import { View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { hideToast, TOAST_TYPE, type ToastAction, type ToastContent } from '../../utils/toast';
import { AppText } from './AppText';
import { floatingStyles } from './floatingStyles';
import { Icon } from './Icon';
import { useContentInsets } from './insets';
import { TextButton } from './TextButton';
import { colours } from './theme';

const TONE_ICONS = {
  success: { name: 'checkmark-circle', colour: colours.success },
  info: { name: 'information-circle', colour: colours.accent },
  error: { name: 'alert-circle', colour: colours.danger },
} as const;

function ToastButton({ label, onPress }: ToastAction) {
  function runAction() {
    hideToast();
    onPress();
  }
  return <TextButton variant="plain" label={label} onPress={runAction} />;
}

function ToastCard({ title, message, tone = 'success', action, secondaryAction }: ToastContent) {
  return (
    <View className="w-full max-w-md px-4">
      <View
        role="alert"
        className="min-h-12 flex-row flex-wrap content-center items-center justify-end rounded-2xl bg-raised pl-3.5 pr-1"
        style={floatingStyles.shadow}
      >
        <Icon size={20} {...TONE_ICONS[tone]} />
        <View className="grow basis-28 py-2.5 pl-2.5 pr-2">
          <AppText numberOfLines={3} className="font-medium text-md">
            {title}
          </AppText>
          {message ? (
            <AppText numberOfLines={3} className="text-sm text-secondary">
              {message}
            </AppText>
          ) : null}
        </View>
        {secondaryAction && <ToastButton {...secondaryAction} />}
        {action && <ToastButton {...action} />}
      </View>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const toastConfig: ToastConfig = {
  [TOAST_TYPE]: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible ? <ToastCard {...props} /> : null,
};

/** Draws the toasts of `showToast` above the floating bar. */
export function ToastHost() {
  const { paddingBottom } = useContentInsets();
  return (
    <Toast config={toastConfig} type={TOAST_TYPE} position="bottom" bottomOffset={paddingBottom} />
  );
}
