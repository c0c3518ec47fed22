import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GlossaryTerm } from '../../../api/types';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Typography } from '../../../components/Typography';
import { styles } from '../styles/GlossarySection.styles';

export function GlossarySection({
  terms,
}: {
  terms: readonly GlossaryTerm[];
}): ReactElement {
  return (
    <>
      <SectionHeader title="Glossary" />
      <RowGroup>
        {terms.map(term => (
          <View key={term.id} testID="glossary-term" style={styles.item}>
            <View style={styles.termLine}>
              <Typography
                selectable
                accessibilityLanguage="ja-JP"
                variant="heading"
              >
                {term.termJa}
              </Typography>
              <Typography
                variant="bodySmall"
                color="textMuted"
                style={styles.reading}
              >
                {term.reading}
              </Typography>
            </View>
            <Typography variant="bodySmall" weight="semibold">
              {term.meaningEn}
            </Typography>
            <Typography variant="bodySmall" color="textSecondary">
              {term.contextEn}
            </Typography>
          </View>
        ))}
      </RowGroup>
    </>
  );
}
