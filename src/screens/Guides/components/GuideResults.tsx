import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Guide } from '../../../api/types';
import { Disclaimer } from '../../../components/Disclaimer';
import { EmptyState } from '../../../components/EmptyState';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatCount } from '../../../utils/formatNumber';
import { styles } from '../styles/GuideCard.styles';
import { GuideCard } from './GuideCard';

interface GuideResultsProps {
  guides: readonly Guide[];
  query: string;
  onOpenGuide: (slug: string) => void;
}

export function GuideResults({
  guides,
  query,
  onOpenGuide,
}: GuideResultsProps): ReactElement {
  if (guides.length === 0) {
    return query === '' ? (
      <EmptyState
        compact
        title="No guides yet"
        message="Guides appear here once they are published."
      />
    ) : (
      <EmptyState
        compact
        title={`No results for “${query}”`}
        message="Try a topic such as pension, or a Japanese word from your letter."
      />
    );
  }
  return (
    <>
      <SectionHeader
        compact
        title={query === '' ? 'Living in Japan' : 'Results'}
        detail={formatCount(guides.length, 'guide')}
      />
      <View style={styles.cards}>
        {guides.map(guide => (
          <GuideCard
            key={guide.slug}
            guide={guide}
            onPress={() => onOpenGuide(guide.slug)}
          />
        ))}
      </View>
      <Disclaimer text="Kept current from official Japanese government sources." />
    </>
  );
}
