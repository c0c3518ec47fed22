import { useWindowDimensions } from 'react-native';

const SHORT_LAYOUT_HEIGHT = 740;

/** True when artwork would push a screen's main action out of view. */
export function useIsShortLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_LAYOUT_HEIGHT;
}
