import { useNavigation } from '@react-navigation/native';

import type { Guide } from '../../../api/types';
import type { RootNavigation } from '../../../navigation/types';
import { useExternalLinks } from '../../../navigation/useExternalLinks';
import { type GuideLoading, useGuides } from './useGuides';

interface GuideDetailViewModel extends GuideLoading {
  guide: Guide | undefined;
  openUrl: (url: string) => void;
  openGuideList: () => void;
  goBack: () => void;
}

export function useGuideDetailViewModel(slug: string): GuideDetailViewModel {
  const navigation = useNavigation<RootNavigation>();
  const { guides, ...loading } = useGuides();
  const { openUrl } = useExternalLinks();

  return {
    ...loading,
    guide: guides.find(guide => guide.slug === slug),
    openUrl,
    openGuideList: () => navigation.popTo('GuideList'),
    goBack: () => navigation.goBack(),
  };
}
