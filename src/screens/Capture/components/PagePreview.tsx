import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import type { LocalImage } from '../../../platform';
import { BAR_MAX_FONT_SCALE } from '../../../theme';
import { useStyles } from '../styles/PagePreview.styles';
import { DraftImage } from './DraftImage';

interface PagePreviewProps {
  page: LocalImage;
  onClose: () => void;
}

export function PagePreview({ page, onClose }: PagePreviewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.preview}>
      <DraftImage page={page} contentFit="contain" style={styles.image} />
      <Button
        label="Keep this page"
        variant="text"
        icon="check"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        onPress={onClose}
      />
    </View>
  );
}
