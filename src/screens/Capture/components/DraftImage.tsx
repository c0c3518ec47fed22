import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import type { LocalImage } from '../../../platform';

interface DraftImageProps extends Pick<ImageProps, 'contentFit' | 'style'> {
  page: LocalImage;
}

/** Bypasses the image cache, where an unredacted photo would outlive its draft. */
export function DraftImage({
  page,
  ...imageProps
}: DraftImageProps): ReactElement {
  return (
    <Image
      {...imageProps}
      source={page.uri}
      cachePolicy="none"
      accessibilityIgnoresInvertColors
    />
  );
}
