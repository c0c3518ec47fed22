import { MAX_PAGE_COUNT } from '../../../store';
import { formatCount } from '../../../utils/formatNumber';
import type { ConversionResult } from './convertPhotos';

export function getViewfinderHint(
  pageCount: number,
  retakeIndex: number | null,
): string {
  if (retakeIndex !== null) {
    return `Retaking page ${retakeIndex + 1}`;
  }
  return pageCount < MAX_PAGE_COUNT
    ? 'Fit the whole page in the frame'
    : `A scan holds up to ${MAX_PAGE_COUNT} pages`;
}

/** Returns null when every photo became a page. */
export function describeSkippedPhotos({
  failedCount,
  excessCount,
}: ConversionResult): string | null {
  const sentences = [];
  if (failedCount > 0) {
    sentences.push(`We could not open ${formatCount(failedCount, 'photo')}.`);
  }
  if (excessCount > 0) {
    sentences.push(
      `A scan holds up to ${MAX_PAGE_COUNT} pages, so we left out ${formatCount(excessCount, 'photo')}.`,
    );
  }
  return sentences.length > 0 ? sentences.join(' ') : null;
}
