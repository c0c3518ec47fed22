import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Typography } from '../../../components/Typography';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import { BAR_MAX_FONT_SCALE } from '../../../theme';
import { styles } from '../styles/TrackerHeader.styles';

interface TrackerHeaderProps {
  isScanDisabled: boolean;
  onOpenGuides: () => void;
  onOpenSettings: () => void;
  onScan: () => void;
}

export function TrackerHeader({
  isScanDisabled,
  onOpenGuides,
  onOpenSettings,
  onScan,
}: TrackerHeaderProps): ReactElement {
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.header}>
      <Typography
        role="heading"
        variant={isNarrow ? 'title' : 'display'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.title}
      >
        Tracker
      </Typography>
      <IconButton
        icon="book-open-variant-outline"
        color="textSecondary"
        label="Guides"
        onPress={onOpenGuides}
      />
      <IconButton
        icon="cog-outline"
        color="textSecondary"
        label="Settings"
        onPress={onOpenSettings}
      />
      <Button
        compact
        icon="camera-outline"
        label="Scan"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        disabled={isScanDisabled}
        onPress={onScan}
        style={styles.scanButton}
      />
    </View>
  );
}
