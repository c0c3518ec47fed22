import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { styles } from '../styles/DocumentOverview.styles';

interface AlreadyPaidPromptProps {
  installmentCount: number;
  onAnswer: (isPaid: boolean) => void;
}

export function AlreadyPaidPrompt({
  installmentCount,
  onAnswer,
}: AlreadyPaidPromptProps): ReactElement {
  const isSingle = installmentCount === 1;

  return (
    <Banner
      tone="warning"
      icon="receipt-text-check-outline"
      title="Check your receipts first"
      message={
        isSingle
          ? 'This instalment was due before you scanned the letter.'
          : 'If you paid only some, tick those under Instalments.'
      }
      style={styles.prompt}
    >
      <View style={styles.answers}>
        <Button
          compact
          variant="surface"
          label="Not paid yet"
          onPress={() => onAnswer(false)}
          style={styles.answer}
        />
        <Button
          compact
          variant="surface"
          label={isSingle ? 'Mark it paid' : `Mark ${installmentCount} paid`}
          onPress={() => onAnswer(true)}
          style={styles.answer}
        />
      </View>
    </Banner>
  );
}
