import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

interface PageImageProps extends Pick<ImageProps, 'contentFit' | 'style'> {
  uri: string;
}

/** Draws a saved page at full resolution. It skips the disk cache, so that no copy outlives deletion. */
export function PageImage({
  uri,
  contentFit = 'fill',
  style,
}: PageImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      allowDownscaling={false}
      cachePolicy="memory"
      contentFit={contentFit}
      pointerEvents="none"
      style={style}
    />
  );
}
