import type { ScanOutcome } from '../../../store';

type UnsuccessfulOutcome = Exclude<ScanOutcome, { kind: 'ready' | 'aborted' }>;
type FailedOutcome = Extract<ScanOutcome, { kind: 'failed' }>;

/** The same pages would fail again. `pageIndex` is null when no single page is at fault. */
export interface UnreadablePage {
  kind: 'unreadablePage';
  pageIndex: number | null;
  cause: string;
}

export interface RetryableFailure {
  kind: 'retryable';
  tone: 'warning' | 'danger';
  title: string;
  message: string;
  /** The server may still finish the scan. */
  mayStillFinish: boolean;
}

export type ScanProblem = UnreadablePage | RetryableFailure;

const PAGE_DEFECTS: Partial<Record<FailedOutcome['code'], string>> = {
  no_text: 'has no text we can read',
  not_an_image: 'is not a photo we can open',
  page_blurry: 'is too blurry to read',
  page_too_large: 'is too large to upload',
  page_too_small: 'is too small to read',
};

const RETRYABLE_FAILURES: Record<
  UnsuccessfulOutcome['kind'] | 'rateLimited',
  Omit<RetryableFailure, 'kind'>
> = {
  failed: {
    tone: 'danger',
    title: 'We could not finish this scan',
    message:
      'It did not use up a scan. Your pages are still here, so you can try again.',
    mayStillFinish: false,
  },
  rateLimited: {
    tone: 'warning',
    title: 'Too many scans in a short time',
    message: 'It did not use up a scan. Wait a few minutes, then try again.',
    mayStillFinish: false,
  },
  interrupted: {
    tone: 'danger',
    title: 'We could not finish this scan',
    message:
      'Check your connection and try again. A scan only counts when it succeeds.',
    mayStillFinish: true,
  },
  timedOut: {
    tone: 'warning',
    title: 'This is taking longer than usual',
    message:
      'Your letter may still appear in the Tracker. Trying again will not use a second scan.',
    mayStillFinish: true,
  },
};

export function describeScanProblem(
  outcome: UnsuccessfulOutcome,
  pageCount: number,
): ScanProblem {
  if (outcome.kind === 'failed' && outcome.code in PAGE_DEFECTS) {
    const pageIndex = pageCount === 1 ? 0 : outcome.pageIndex;
    const subject =
      pageIndex === null ? 'This letter' : `Page ${pageIndex + 1}`;
    return {
      kind: 'unreadablePage',
      pageIndex,
      cause: `${subject} ${PAGE_DEFECTS[outcome.code]}.`,
    };
  }
  if (outcome.kind === 'failed' && outcome.code === 'rate_limited') {
    return { kind: 'retryable', ...RETRYABLE_FAILURES.rateLimited };
  }
  return { kind: 'retryable', ...RETRYABLE_FAILURES[outcome.kind] };
}
