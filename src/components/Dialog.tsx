import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { BaseModal, type ModalVisibilityProps } from './BaseModal';
import { Button, type ButtonProps } from './Button';
import { useStyles } from './styles/Dialog.styles';
import { Typography } from './Typography';

interface DialogProps extends ModalVisibilityProps {
  title: string;
  message?: string;
  /** Two actions share a row if they fit; more are stacked. */
  actions: readonly ButtonProps[];
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  actions,
  children,
  ...visibilityProps
}: DialogProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const isStacked = actions.length > 2;

  // The keyboard shrinks the dialog, which would hide a field at the end of its content.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <BaseModal {...visibilityProps} position="center">
      <View style={styles.dialog}>
        <ScrollView
          ref={scrollRef}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.texts}>
            <Typography role="heading" variant="title">
              {title}
            </Typography>
            {message !== undefined && (
              <Typography variant="bodySmall" color="textSecondary">
                {message}
              </Typography>
            )}
          </View>
          {children}
        </ScrollView>
        <View style={styles.actions}>
          {actions.map(action => (
            <Button
              key={action.label}
              {...action}
              style={isStacked ? styles.stackedAction : styles.action}
            />
          ))}
        </View>
      </View>
    </BaseModal>
  );
}
