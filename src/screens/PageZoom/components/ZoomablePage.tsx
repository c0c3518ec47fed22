import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { PageImage } from '../../../components/PageImage';
import { RegionHighlight } from '../../../components/RegionHighlight';
import { styles } from '../styles/PageViewer.styles';
import { useZoomGesture, type ZoomOptions } from './useZoomGesture';

const ACCESSIBILITY_ZOOM_FACTOR = 2;
const ACCESSIBILITY_ACTIONS = [
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
];

interface ZoomablePageProps extends ZoomOptions {
  uri: string;
  label: string;
}

export function ZoomablePage({
  uri,
  label,
  ...zoomOptions
}: ZoomablePageProps): ReactElement {
  const { page, focusBox } = zoomOptions;
  const { gesture, pageStyle, zoomAroundCenter } = useZoomGesture(zoomOptions);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          zoomAroundCenter(
            nativeEvent.actionName === 'zoomIn'
              ? ACCESSIBILITY_ZOOM_FACTOR
              : 1 / ACCESSIBILITY_ZOOM_FACTOR,
          )
        }
        collapsable={false}
        style={styles.fill}
      >
        <Animated.View
          style={[
            styles.page,
            { width: page.width, height: page.height },
            pageStyle,
          ]}
        >
          <PageImage uri={uri} style={styles.fill} />
          {focusBox && <RegionHighlight box={focusBox} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
