import { useNavigation } from '@react-navigation/native';

import { useOpenValueSource } from '../../../components/useOpenValueSource';
import type { RootNavigation } from '../../../navigation/types';
import type { ValueSource } from '../../../rules/valueSources';

export interface DetailLinks {
  goBack: () => void;
  openEditFields: () => void;
  openPage: (pageIndex: number) => void;
  openValueSource: (source: ValueSource) => void;
  openGuide: (slug: string) => void;
  openDocument: (documentId: string) => void;
}

export function useDetailLinks(documentId: string): DetailLinks {
  const navigation = useNavigation<RootNavigation>();

  return {
    goBack: () => navigation.goBack(),
    openEditFields: () => navigation.navigate('EditFields', { documentId }),
    openPage: pageIndex =>
      navigation.navigate('PageZoom', { documentId, pageIndex }),
    openValueSource: useOpenValueSource(),
    openGuide: slug => navigation.navigate('GuideDetail', { slug }),
    openDocument: otherId =>
      navigation.push('DocumentDetail', { documentId: otherId }),
  };
}
