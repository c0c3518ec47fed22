import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { styles } from '../styles/DocumentOverview.styles';
import type { Notices } from '../viewmodel/useNotices';

interface NoticeBannersProps {
  notices: Notices;
  onVerify: () => void;
  onOpenDocument: (documentId: string) => void;
  onRestoreScamFlag: () => void;
}

export function NoticeBanners({
  notices,
  onVerify,
  onOpenDocument,
  onRestoreScamFlag,
}: NoticeBannersProps): ReactElement {
  const { isUrgent, isScamFlagCleared, lowConfidenceMessage, duplicate } =
    notices;

  return (
    <View style={styles.banners}>
      {isUrgent && (
        <Banner
          tone="danger"
          title="This letter is urgent"
          message="Waiting can make things worse. Start the next steps today."
        />
      )}
      {isScamFlagCleared && (
        <Banner
          tone="info"
          icon="shield-off-outline"
          title="You removed the scam warning"
          message="We cannot tell whether this letter is genuine."
        >
          <Button
            compact
            variant="surface"
            label="Restore warning"
            onPress={onRestoreScamFlag}
          />
        </Banner>
      )}
      {duplicate && (
        <Banner
          tone="warning"
          icon="content-copy"
          title={duplicate.title}
          message={duplicate.message}
        >
          <Button
            compact
            variant="surface"
            label="Open the other letter"
            onPress={() => onOpenDocument(duplicate.documentId)}
          />
        </Banner>
      )}
      {lowConfidenceMessage !== null && (
        <Banner
          tone="warning"
          title="Please verify: low confidence"
          message={lowConfidenceMessage}
        >
          <Button
            compact
            variant="surface"
            label="Check date and amount"
            onPress={onVerify}
          />
        </Banner>
      )}
    </View>
  );
}
