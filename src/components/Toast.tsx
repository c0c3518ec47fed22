import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastProps,
} from 'react-native-toast-message';

import { durations, spacing } from '../theme';
import type { IconName } from './Icon';
import { InverseNotice } from './InverseNotice';
import { styles } from './styles/Toast.styles';
import { useFooterHeight } from './useFooterHeight';

type ToastTone = 'info' | 'success' | 'error';

const TONE_ICONS: Record<ToastTone, IconName> = {
  info: 'information-outline',
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
};

const TOAST_CONFIG: ToastConfig = {
  notice: ({
    isVisible,
    text1 = '',
    props,
  }: ToastConfigParams<{ icon: IconName }>) =>
    isVisible && (
      <InverseNotice icon={props.icon} message={text1} style={styles.toast} />
    ),
};

// The notice fades itself in, so the library's slide is switched off.
const NO_SLIDE: ToastProps['animationConfig'] = { type: 'timing', duration: 0 };

/** Shows `message` for four seconds. A Dialog or BottomSheet covers it, so close those first. */
export function showToast(message: string, tone: ToastTone = 'info'): void {
  Toast.show({
    type: 'notice',
    text1: message,
    props: { icon: TONE_ICONS[tone] },
  });
}

/** Renders toasts above the current screen's footer. Mount it once, after the navigator. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const footerHeight = useFooterHeight();

  return (
    // `bottomOffset` is fixed when a toast opens, but the screen below it can change.
    <View
      style={[
        styles.host,
        { bottom: Math.max(footerHeight, insets.bottom) + spacing.sm },
      ]}
    >
      <Toast
        type="notice"
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={0}
        visibilityTime={durations.toast}
        animationConfig={NO_SLIDE}
        swipeable={false}
      />
    </View>
  );
}
