import type { ReactElement } from 'react';

import type { Guide } from '../../../api/types';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatDateWithoutWeekday } from '../../../utils/formatDate';
import { styles } from '../styles/DocumentDetailScreen.styles';

interface RelatedGuideSectionProps {
  guides: readonly Guide[];
  onOpenGuide: (slug: string) => void;
}

export function RelatedGuideSection({
  guides,
  onOpenGuide,
}: RelatedGuideSectionProps): ReactElement {
  return (
    <>
      <SectionHeader title="Related guides" />
      <RowGroup>
        {guides.map(guide => (
          <ListRow
            key={guide.id}
            leading={<IconTile icon="book-open-variant-outline" />}
            title={guide.title}
            titleWeight="medium"
            subtitle={`Checked ${formatDateWithoutWeekday(guide.lastCheckedAt)}`}
            trailingIcon="chevron-right"
            onPress={() => onOpenGuide(guide.slug)}
            style={styles.guideRow}
          />
        ))}
      </RowGroup>
    </>
  );
}
