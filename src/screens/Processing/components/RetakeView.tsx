import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import type { LocalImage } from '../../../platform';
import { ImportWarning } from '../../Capture/components/ImportWarning';
import type { UnreadablePage } from '../services/scanProblem';
import { styles } from '../styles/ProcessingScreen.styles';
import { FramedPage } from './FramedPage';
import { PhotoTips } from './PhotoTips';
import { StatusText } from './StatusText';

interface RetakeViewProps {
  pages: LocalImage[];
  problem: UnreadablePage;
  isImporting: boolean;
  importWarning: string | null;
  onRetake: (pageIndex: number | null) => void;
  onPickPhoto: (pageIndex: number) => void;
  onClose: () => void;
}

export function RetakeView({
  pages,
  problem: { pageIndex, cause },
  isImporting,
  importWarning,
  onRetake,
  onPickPhoto,
  onClose,
}: RetakeViewProps): ReactElement {
  return (
    <Screen
      scrollable
      header={<Header onClose={onClose} />}
      footer={
        <Footer transparent>
          <ImportWarning text={importWarning} />
          <Button
            label={
              pageIndex === null
                ? 'Check your pages'
                : `Retake page ${pageIndex + 1}`
            }
            icon="camera-retake-outline"
            onPress={() => onRetake(pageIndex)}
          />
          {pageIndex !== null && (
            <Button
              label="Pick from photo library"
              variant="text"
              loading={isImporting}
              onPress={() => onPickPhoto(pageIndex)}
            />
          )}
        </Footer>
      }
    >
      <FramedPage page={pages[pageIndex ?? 0]} frameColor="danger">
        {pageIndex !== null && (
          <View style={styles.pageBadge}>
            <Badge
              label={`Page ${pageIndex + 1}`}
              icon="alert-circle"
              color="danger"
              fill="dangerSubtle"
            />
          </View>
        )}
      </FramedPage>
      <StatusText
        title="Retake: text not readable"
        lines={[cause, 'This did not use up a scan.']}
      />
      <PhotoTips />
    </Screen>
  );
}
