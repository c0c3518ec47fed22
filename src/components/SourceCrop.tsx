import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ValueSource } from '../rules/valueSources';
import { usePageImage } from '../store';
import { projectBox, type Size } from '../utils/pageTransform';
import { Icon } from './Icon';
import { PageImage } from './PageImage';
import { RegionHighlight } from './RegionHighlight';
import { getCropHeight, getCropTransform } from './services/cropLayout';
import { useStyles } from './styles/SourceCrop.styles';
import { Touchable } from './Touchable';
import { Emphasis, Typography } from './Typography';
import { useLayoutSize } from './useLayoutSize';

interface SourceCropProps {
  source: ValueSource;
  onPress: (source: ValueSource) => void;
}

/** The strip of the letter on which a value is printed, with the value highlighted. */
export function SourceCrop({ source, onPress }: SourceCropProps): ReactElement {
  const styles = useStyles();
  const { documentId, page, region } = source;
  const { uri, hasFailed } = usePageImage(documentId, page, 'full');
  const [viewport, handleLayout] = useLayoutSize();
  const pageLabel = `Page ${page.index + 1}`;

  return (
    <Touchable
      aria-label={`On your letter: ${region.printedText}. ${pageLabel}`}
      accessibilityHint="Zooms in on the page"
      onPress={() => onPress(source)}
      style={styles.crop}
    >
      <View
        onLayout={handleLayout}
        style={[styles.viewport, { minHeight: getCropHeight(region) }]}
      >
        {uri !== null && viewport && (
          <CroppedPage uri={uri} source={source} viewport={viewport} />
        )}
        {hasFailed && (
          <Typography align="center" color="textSecondary">
            We read <Emphasis>{region.printedText}</Emphasis>
          </Typography>
        )}
      </View>
      <View style={styles.captionRow}>
        <Typography variant="caption" color="textMuted" style={styles.caption}>
          {hasFailed ? 'Photo not on this phone yet' : 'On your letter'}
        </Typography>
        <Typography variant="caption" color="textMuted">
          {pageLabel}
        </Typography>
        <Icon name="magnify-plus-outline" size={16} color="textMuted" />
      </View>
    </Touchable>
  );
}

interface CroppedPageProps {
  uri: string;
  source: ValueSource;
  viewport: Size;
}

function CroppedPage({
  uri,
  source: { page, region },
  viewport,
}: CroppedPageProps): ReactElement {
  const styles = useStyles();
  const transform = getCropTransform(region, page, viewport);
  const pageFrame = {
    left: transform.x,
    top: transform.y,
    width: page.width * transform.scale,
    height: page.height * transform.scale,
  };

  return (
    <>
      <PageImage uri={uri} style={[styles.page, pageFrame]} />
      <RegionHighlight box={projectBox(region.box, transform)} />
      <View style={styles.outline} />
    </>
  );
}
