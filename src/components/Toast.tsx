import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastProps,
} from 'react-native-toast-message';

import { durations } from '../theme';
import type { IconName } from './Icon';
import { InverseNotice } from './InverseNotice';
import { FOOTER_CLEARANCE, styles } from './styles/Toast.styles';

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

/** Renders toasts. Mount it once, after the navigator. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      type="notice"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + FOOTER_CLEARANCE}
      visibilityTime={durations.toast}
      animationConfig={NO_SLIDE}
      swipeable={false}
    />
  );
}
