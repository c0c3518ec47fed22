import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Spinner } from '../../../components/Spinner';
import type { LocalImage } from '../../../platform';
import { FramedPage } from './FramedPage';
import { ProgressSteps } from './ProgressSteps';
import { ScanLine } from './ScanLine';
import { StatusText } from './StatusText';

interface ProgressViewProps {
  pages: LocalImage[];
  isUploaded: boolean;
  onCancel: () => void;
}

export function ProgressView({
  pages,
  isUploaded,
  onCancel,
}: ProgressViewProps): ReactElement {
  return (
    <Screen
      scrollable
      header={<Header />}
      footer={
        <Footer transparent>
          <Button label="Cancel" variant="text" onPress={onCancel} />
        </Footer>
      }
    >
      <FramedPage page={pages[0]} frameColor="primary">
        <ScanLine />
      </FramedPage>
      <StatusText
        title="Reading your letter"
        lines={[
          'This can take up to a minute.',
          'A scan only counts when it succeeds.',
        ]}
      />
      <ProgressSteps
        pageCount={pages.length}
        isUploaded={isUploaded}
        currentStepIcon={<Spinner />}
      />
    </Screen>
  );
}
