import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Page } from '../api/types';
import { usePageImage } from '../store';
import { BAR_MAX_FONT_SCALE } from '../theme';
import { Icon } from './Icon';
import { PageImage } from './PageImage';
import { useStyles } from './styles/PageThumbnail.styles';
import { Typography } from './Typography';

interface PageThumbnailProps {
  documentId: string;
  page: Page;
  /** A page number or a count such as "+3", drawn in the corner. */
  badge?: string;
  compact?: boolean;
}

export function PageThumbnail({
  documentId,
  page,
  badge,
  compact = false,
}: PageThumbnailProps): ReactElement {
  const styles = useStyles();
  const { uri, hasFailed } = usePageImage(documentId, page, 'thumbnail');

  return (
    <View style={[styles.thumbnail, compact && styles.compact]}>
      {uri !== null && (
        <PageImage uri={uri} contentFit="cover" style={styles.image} />
      )}
      {hasFailed && <Icon name="cloud-off-outline" color="textMuted" />}
      {badge !== undefined && (
        <View style={styles.badge}>
          <Typography
            variant="caption"
            weight="semibold"
            color="onPrimary"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {badge}
          </Typography>
        </View>
      )}
    </View>
  );
}
