import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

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
  const isStacked = actions.length > 2;

  return (
    <BaseModal {...visibilityProps} position="center">
      <View style={styles.dialog}>
        <ScrollView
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
