import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { LocalImage } from '../../../platform';
import { type ColorToken, useTheme } from '../../../theme';
import { DraftImage } from '../../Capture/components/DraftImage';
import { FrameCorners } from '../../Capture/components/FrameCorners';
import { getPageHeight, useStyles } from '../styles/FramedPage.styles';

interface FramedPageProps {
  page: LocalImage;
  frameColor: ColorToken;
  /** Drawn over the page. */
  children?: ReactNode;
}

export function FramedPage({
  page,
  frameColor,
  children,
}: FramedPageProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();

  return (
    <View style={styles.frame}>
      <FrameCorners color={colors[frameColor]} />
      <View style={[styles.page, { height: getPageHeight(height) }]}>
        <DraftImage page={page} style={styles.image} />
        {children}
      </View>
    </View>
  );
}
