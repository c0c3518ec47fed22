import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ServiceDeskPhrase } from '../../../api/types';
import { Icon } from '../../../components/Icon';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Typography } from '../../../components/Typography';
import { styles } from '../styles/PhraseSection.styles';

export function PhraseSection({
  phrase,
}: {
  phrase: ServiceDeskPhrase;
}): ReactElement {
  return (
    <>
      <SectionHeader title="Say this at the counter" />
      <RowGroup dividerInset={0}>
        <View style={styles.phrase}>
          <Typography
            selectable
            accessibilityLanguage="ja-JP"
            variant="title"
            style={styles.japanese}
          >
            {phrase.japanese}
          </Typography>
          <Typography variant="bodySmall" color="textMuted">
            {phrase.romaji}
          </Typography>
        </View>
        <View style={styles.translation}>
          <Icon name="translate" color="textMuted" />
          <Typography
            variant="bodySmall"
            color="textSecondary"
            style={styles.english}
          >
            {phrase.english}
          </Typography>
        </View>
      </RowGroup>
    </>
  );
}
