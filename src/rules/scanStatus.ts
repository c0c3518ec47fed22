import type { Document, FailureCode } from '../api/types';

interface ScanStatusText {
  title: string;
  message: string;
}

const UNREADABLE_CODES: readonly FailureCode[] = [
  'page_blurry',
  'page_too_small',
  'no_text',
];

const NO_SCAN_USED = 'This did not use up a scan.';

/** Describes a document that is still processing or has failed. */
export function describeScanStatus({
  status,
  failureReason,
}: Document): ScanStatusText {
  if (status === 'processing') {
    return {
      title: 'Reading your letter',
      message: 'This can take up to a minute.',
    };
  }
  if (failureReason?.code === 'quota_exceeded') {
    return {
      title: 'No free scans were left',
      message: 'This letter was not saved. Scan it again with Premium.',
    };
  }
  if (
    failureReason === null ||
    !UNREADABLE_CODES.includes(failureReason.code)
  ) {
    return { title: 'We could not finish this scan', message: NO_SCAN_USED };
  }
  const { pageIndex } = failureReason;
  return {
    title: 'Retake: text not readable',
    message:
      pageIndex === null
        ? NO_SCAN_USED
        : `Page ${pageIndex + 1} was not clear. ${NO_SCAN_USED}`,
  };
}
