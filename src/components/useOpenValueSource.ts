import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from '../navigation/types';
import type { ValueSource } from '../rules/valueSources';

/** Returns the function that opens Page Zoom on a printed value. */
export function useOpenValueSource(): (source: ValueSource) => void {
  const navigation = useNavigation<RootNavigation>();

  return ({ documentId, region: { pageIndex, field } }) =>
    navigation.navigate('PageZoom', { documentId, pageIndex, field });
}
