import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '../../../components/AppIcon';
import { Typography } from '../../../components/Typography';
import { useIsShortLayout } from '../../../components/useIsShortLayout';
import { styles } from '../styles/PaywallScreen.styles';

export function PaywallHeadline(): ReactElement {
  const isShort = useIsShortLayout();

  if (isShort) {
    return (
      <Typography
        role="heading"
        variant="heading"
        weight="bold"
        style={styles.title}
      >
        Unlimited scans with Premium
      </Typography>
    );
  }
  return (
    <View style={styles.headline}>
      <AppIcon size={72} />
      <Typography role="heading" variant="display" style={styles.title}>
        {'Unlimited scans\nwith Premium'}
      </Typography>
      <Typography color="textSecondary">
        Scan every letter the day it arrives. Your documents, reminders and
        guides stay free.
      </Typography>
    </View>
  );
}
