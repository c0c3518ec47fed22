import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { Header } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import type { LocalImage } from '../../../platform';
import type { RetryableFailure } from '../services/scanProblem';
import { ROW_ICON_SIZE, styles } from '../styles/ProcessingScreen.styles';
import { FramedPage } from './FramedPage';
import { ProgressSteps } from './ProgressSteps';

interface RetryViewProps {
  pages: LocalImage[];
  failure: RetryableFailure;
  isUploaded: boolean;
  exitLabel: string;
  onExit: () => void;
  onRetry: () => void;
}

export function RetryView({
  pages,
  failure: { tone, title, message },
  isUploaded,
  exitLabel,
  onExit,
  onRetry,
}: RetryViewProps): ReactElement {
  const icon = tone === 'warning' ? 'clock-outline' : 'alert-circle';
  return (
    <Screen
      scrollable
      header={<Header onClose={onExit} />}
      footer={
        <Footer transparent>
          <Button label="Try again" icon="refresh" onPress={onRetry} />
          <Button label={exitLabel} variant="text" onPress={onExit} />
        </Footer>
      }
    >
      <FramedPage page={pages[0]} frameColor="borderStrong" />
      <Banner
        tone={tone}
        icon={icon}
        title={title}
        message={message}
        style={styles.banner}
      />
      <ProgressSteps
        pageCount={pages.length}
        isUploaded={isUploaded}
        currentStepIcon={<Icon name={icon} size={ROW_ICON_SIZE} color={tone} />}
      />
    </Screen>
  );
}
