import type { ComponentProps, ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { SourceCrop } from '../../../components/SourceCrop';
import { styles } from '../styles/EditFieldsScreen.styles';

export function SourceCard(
  cropProps: ComponentProps<typeof SourceCrop>,
): ReactElement {
  return (
    <Card style={styles.sourceCard}>
      <SourceCrop {...cropProps} />
    </Card>
  );
}
