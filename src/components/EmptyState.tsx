import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useStyles } from './styles/EmptyState.styles';
import { Typography } from './Typography';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  illustration?: ReactNode;
  /** Smaller type near the top, for an empty result inside an otherwise filled screen. */
  compact?: boolean;
  /** Actions, stacked below the message. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  compact = false,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.state, compact ? styles.compact : styles.centered]}>
      {illustration && <View style={styles.illustration}>{illustration}</View>}
      {icon && (
        <View style={[styles.illustration, styles.iconCircle]}>
          <Icon name={icon} size={32} />
        </View>
      )}
      <Typography
        role="heading"
        align="center"
        variant={compact ? 'body' : 'title'}
        weight={compact ? 'semibold' : 'bold'}
        style={styles.text}
      >
        {title}
      </Typography>
      <Typography
        align="center"
        variant={compact ? 'bodySmall' : 'body'}
        color="textSecondary"
        style={styles.text}
      >
        {message}
      </Typography>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
