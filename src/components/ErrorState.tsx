import type { ReactElement } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message?: string;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = 'Check your connection and try again.',
  isRetrying,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon="alert-circle-outline" title={title} message={message}>
      <Button
        variant="secondary"
        label="Try again"
        loading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
