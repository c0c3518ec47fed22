import type { ReactElement } from 'react';

import type { Document } from '../api/types';
import { describeScanStatus } from '../rules/scanStatus';
import { sizes } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Header } from './Header';
import { Screen } from './Screen';
import { Spinner } from './Spinner';
import {
  type DocumentAvailability,
  useDocumentAvailability,
} from './useDocumentAvailability';

interface DocumentGuardProps {
  documentId: string;
  children: (document: Document) => ReactElement;
}

/** Renders `children` while the document is ready, and otherwise a screen that says why it is not. */
export function DocumentGuard({
  documentId,
  children,
}: DocumentGuardProps): ReactElement {
  const availability = useDocumentAvailability(documentId);

  if (availability.document?.status === 'ready') {
    return children(availability.document);
  }
  return (
    <Screen scrollable header={<Header onBack={availability.goBack} />}>
      <UnavailableState {...availability} />
    </Screen>
  );
}

function UnavailableState({
  document,
  loadState,
  retryLoad,
  dismissScan,
  openTracker,
}: DocumentAvailability): ReactElement {
  const spinner = <Spinner size={sizes.control} />;

  if (document?.status === 'processing') {
    return (
      <EmptyState illustration={spinner} {...describeScanStatus(document)} />
    );
  }
  if (document?.status === 'failed') {
    return (
      <EmptyState icon="file-alert-outline" {...describeScanStatus(document)}>
        <Button
          variant="secondary"
          label="Dismiss scan"
          onPress={dismissScan}
        />
      </EmptyState>
    );
  }
  if (loadState === 'loading') {
    return (
      <EmptyState
        illustration={spinner}
        title="Opening your document"
        message="This should only take a moment."
      />
    );
  }
  if (loadState === 'failed') {
    return (
      <ErrorState title="We could not open this document" onRetry={retryLoad} />
    );
  }
  return (
    <EmptyState
      icon="file-remove-outline"
      title="This document is no longer here"
      message="It may have been deleted on another phone."
    >
      <Button
        variant="secondary"
        label="Back to Tracker"
        onPress={openTracker}
      />
    </EmptyState>
  );
}
