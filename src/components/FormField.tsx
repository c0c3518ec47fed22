import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { useStyles } from './styles/FormField.styles';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

interface FormFieldProps {
  label?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Puts a label above a control and its validation error below. */
export function FormField({
  label,
  error,
  style,
  children,
}: FormFieldProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.field, style]}>
      {label !== undefined && (
        <Typography variant="bodySmall" weight="medium" color="textSecondary">
          {label}
        </Typography>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

function FieldError({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.error}>
      <Icon
        name="alert-circle"
        size={16}
        color="danger"
        style={styles.errorIcon}
      />
      <Typography variant="bodySmall" color="danger" style={styles.errorText}>
        {message}
      </Typography>
    </View>
  );
}

interface FieldFrameProps {
  focused?: boolean;
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The outlined box of an input. */
export function FieldFrame({
  focused = false,
  invalid = false,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.frame, style]}>
      {children}
      <View
        style={[
          styles.outline,
          focused && styles.focused,
          invalid && styles.invalid,
        ]}
      />
    </View>
  );
}
