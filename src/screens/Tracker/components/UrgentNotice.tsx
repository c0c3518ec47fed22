import type { ReactElement } from 'react';

import type { Document } from '../../../api/types';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { styles } from '../styles/TrackerScreen.styles';

interface UrgentNoticeProps {
  document: Document;
  onOpen: (documentId: string) => void;
}

export function UrgentNotice({
  document,
  onOpen,
}: UrgentNoticeProps): ReactElement {
  return (
    <Banner
      tone="danger"
      title={`Urgent: ${document.titleEn}`}
      message="We found no date on this letter, but it should not wait."
      style={styles.urgentNotice}
    >
      <Button
        compact
        variant="surface"
        label="See what to do"
        onPress={() => onOpen(document.id)}
      />
    </Banner>
  );
}
