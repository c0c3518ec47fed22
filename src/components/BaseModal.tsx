import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { durations, useTheme } from '../theme';
import { styles } from './styles/BaseModal.styles';

export interface ModalVisibilityProps {
  visible: boolean;
  /** Called for a backdrop press, Android's back button and the screen reader's escape. */
  onClose: () => void;
  /** Called after the closing animation. iOS can present another modal only from then on. */
  onHidden?: () => void;
}

interface BaseModalProps extends ModalVisibilityProps {
  position: 'center' | 'bottom';
  children: ReactNode;
}

/** The backdrop, animation and keyboard avoidance shared by Dialog and BottomSheet. */
export function BaseModal({
  visible,
  onClose,
  onHidden,
  position,
  children,
}: BaseModalProps): ReactElement {
  const { colors } = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const shouldSlide = position === 'bottom' && !isMotionReduced;
  const duration = shouldSlide ? durations.sheet : durations.fade;

  return (
    <Modal
      isVisible={visible}
      statusBarTranslucent
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      backdropColor={colors.overlay}
      backdropOpacity={1}
      animationIn={shouldSlide ? 'slideInUp' : 'fadeIn'}
      animationOut={shouldSlide ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.container, styles[position], { paddingTop: insets.top }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
