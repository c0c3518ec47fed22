import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '../theme';
import { useStyles } from './styles/Screen.styles';

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Scrolls the children inside the side margins. Otherwise they fill the screen unpadded. */
  scrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Side margins and home-bar clearance for a list that reaches the bottom of the screen. */
export function useListContentStyle(): StyleProp<ViewStyle> {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return [styles.scrollContent, { paddingBottom: insets.bottom + spacing.md }];
}

export function Screen({
  header,
  footer,
  scrollable = false,
  scrollRef,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const listContentStyle = useListContentStyle();

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    // The negative offset cancels the bottom inset, which the keyboard covers.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {header}
      {scrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            footer ? styles.scrollContent : listContentStyle,
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, contentStyle]}>{children}</View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}
