import type { ReactElement } from 'react';
import { View } from 'react-native';

import { styles } from './styles/SectionHeader.styles';
import { Typography } from './Typography';

interface SectionHeaderProps {
  title: string;
  /** A count or subtotal shown on the right. */
  detail?: string;
  /** 16 points above instead of 24. */
  compact?: boolean;
}

export function SectionHeader({
  title,
  detail,
  compact = false,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, compact && styles.compact]}>
      <Typography role="heading" variant="label" color="textMuted">
        {title}
      </Typography>
      {detail !== undefined && (
        <Typography variant="caption" color="textMuted">
          {detail}
        </Typography>
      )}
    </View>
  );
}
