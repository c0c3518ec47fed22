import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextLink } from '../../../components/TextLink';
import { Typography } from '../../../components/Typography';
import { styles } from '../styles/SettingsScreen.styles';

interface AboutLinksProps {
  onOpenTerms: () => void;
  onOpenPrivacy: () => void;
  onOpenDictionaryLicense: () => void;
}

export function AboutLinks({
  onOpenTerms,
  onOpenPrivacy,
  onOpenDictionaryLicense,
}: AboutLinksProps): ReactElement {
  return (
    <>
      <View style={styles.links}>
        <TextLink
          role="link"
          weight="medium"
          label="Terms"
          onPress={onOpenTerms}
        />
        <TextLink
          role="link"
          weight="medium"
          label="Privacy"
          onPress={onOpenPrivacy}
        />
        <TextLink
          role="link"
          weight="medium"
          label="Dictionary licence"
          onPress={onOpenDictionaryLicense}
        />
      </View>
      <Typography variant="caption" color="textMuted">
        Word meanings use JMdict, © Electronic Dictionary Research and
        Development Group, under CC BY-SA 4.0.
      </Typography>
    </>
  );
}
