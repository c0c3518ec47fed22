import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { InverseNotice } from './InverseNotice';

export function OfflineBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <InverseNotice
      icon="cloud-off-outline"
      message="Offline — showing saved copies"
      style={style}
    />
  );
}
