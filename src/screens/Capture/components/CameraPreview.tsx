import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '../../../components/Typography';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { usePlatform, type ViewfinderProps } from '../../../platform';
import { artworkColors, BAR_MAX_FONT_SCALE } from '../../../theme';
import { useStyles } from '../styles/CameraPreview.styles';
import { FrameCorners } from './FrameCorners';

interface CameraPreviewProps {
  viewfinderProps: ViewfinderProps | null;
  hint: string;
}

export function CameraPreview({
  viewfinderProps,
  hint,
}: CameraPreviewProps): ReactElement {
  const styles = useStyles();
  const { Viewfinder } = usePlatform().camera;
  useAnnouncement(hint);

  return (
    <View style={styles.preview}>
      {viewfinderProps && (
        <Viewfinder {...viewfinderProps} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.overlay}>
        <View style={styles.hint}>
          <Typography
            variant="bodySmall"
            weight="medium"
            align="center"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {hint}
          </Typography>
        </View>
        <View style={styles.frame}>
          <FrameCorners color={artworkColors.white} />
        </View>
      </View>
    </View>
  );
}
