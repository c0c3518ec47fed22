import { useWindowDimensions } from 'react-native';

const NARROW_LAYOUT_WIDTH = 350;

/** True on a small phone, and on any phone whose text is enlarged enough to be as cramped. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_LAYOUT_WIDTH;
}
