import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../../../components/Button';
import { useStyles } from '../styles/WelcomeScreen.styles';

export function AppleButton(
  buttonProps: Pick<ButtonProps, 'loading' | 'onPress'>,
): ReactElement {
  const styles = useStyles();

  return (
    <Button
      {...buttonProps}
      icon="apple"
      label="Sign in with Apple"
      color="onAppleButton"
      style={styles.appleButton}
    />
  );
}
