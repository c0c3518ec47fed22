import type { ReactNode } from 'react';

import { Banner, type BannerProps } from '../../../components/Banner';

interface ImportWarningProps extends Pick<BannerProps, 'style'> {
  text: string | null;
}

export function ImportWarning({ text, style }: ImportWarningProps): ReactNode {
  return text !== null && <Banner tone="warning" title={text} style={style} />;
}
