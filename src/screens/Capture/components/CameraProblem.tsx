import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Footer } from '../../../components/Footer';
import { Screen } from '../../../components/Screen';
import { styles } from '../styles/CameraProblem.styles';
import type { CameraProblem } from '../viewmodel/useCameraControls';
import { ImportWarning } from './ImportWarning';

const PROBLEM_TEXTS = {
  denied: {
    title: 'Camera access is off',
    message:
      'Allow the camera in Settings to photograph your mail, or pick photos you have already taken.',
    actionLabel: 'Open Settings',
  },
  unavailable: {
    title: 'The camera did not start',
    message:
      'Another app may be using it. Try again, or pick photos you have already taken.',
    actionLabel: 'Try again',
  },
};

interface CameraProblemProps {
  problem: CameraProblem;
  onResolve: () => void;
}

interface CameraProblemScreenProps extends CameraProblemProps {
  header: ReactNode;
  isImporting: boolean;
  importWarning: string | null;
  onPickPhotos: () => void;
}

/** Replaces the whole screen while the draft has no pages. */
export function CameraProblemScreen({
  header,
  problem,
  isImporting,
  importWarning,
  onResolve,
  onPickPhotos,
}: CameraProblemScreenProps): ReactElement {
  const { title, message, actionLabel } = PROBLEM_TEXTS[problem];
  return (
    <Screen
      scrollable
      header={header}
      contentStyle={styles.screenContent}
      footer={
        <Footer transparent>
          <ImportWarning text={importWarning} />
          <Button label={actionLabel} onPress={onResolve} />
          <Button
            label="Pick from photo library"
            variant="secondary"
            icon="image-outline"
            loading={isImporting}
            onPress={onPickPhotos}
          />
        </Footer>
      }
    >
      <EmptyState icon="camera-off-outline" title={title} message={message} />
    </Screen>
  );
}

/** Replaces only the viewfinder, above pages from the photo library. */
export function CameraProblemNotice({
  problem,
  onResolve,
}: CameraProblemProps): ReactElement {
  const { title, message, actionLabel } = PROBLEM_TEXTS[problem];
  return (
    <ScrollView contentContainerStyle={styles.noticeContent}>
      <EmptyState compact title={title} message={message}>
        <Button label={actionLabel} variant="secondary" onPress={onResolve} />
      </EmptyState>
    </ScrollView>
  );
}
