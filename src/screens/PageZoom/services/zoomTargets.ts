import type { Document, SourceField } from '../../../api/types';
import { getTransferDateLabel } from '../../../rules/documentLabels';
import {
  describeValueEdit,
  findValueSource,
  type ValueSource,
} from '../../../rules/valueSources';
import type { CalendarDate } from '../../../utils/calendarDate';
import { formatFullDate } from '../../../utils/formatDate';
import { formatYen } from '../../../utils/formatNumber';

const SOURCE_FIELDS: readonly SourceField[] = [
  'deadline',
  'transferDate',
  'amountYen',
];

// The Reiwa era, written out or as R, and its year: "令和9年2月1日", "R9.2.1".
const REIWA_YEAR_PATTERN = /(?:令和|R)\s*(\d+)/;

/** A printed value that Page Zoom can jump to. */
export interface ZoomTarget extends ValueSource {
  label: string;
  /** The value as the app uses it: "Mon 1 Feb 2027 (Reiwa 9)". */
  interpretation: string;
}

function getTargetLabel(document: Document, field: SourceField): string | null {
  if (field === 'transferDate') {
    return getTransferDateLabel(document);
  }
  return field === 'deadline' ? 'Deadline' : 'Amount';
}

function formatValue(value: CalendarDate | number): string {
  return typeof value === 'number' ? formatYen(value) : formatFullDate(value);
}

function interpretValue(document: Document, { region }: ValueSource): string {
  const value = document[region.field];
  if (value === null) {
    return 'You removed this value';
  }
  const editNotice = describeValueEdit(document, region.field);
  if (editNotice !== null) {
    return `${editNotice}. We use ${formatValue(value)}.`;
  }
  const eraYear = REIWA_YEAR_PATTERN.exec(
    region.printedText.normalize('NFKC'),
  )?.[1];
  return eraYear === undefined
    ? formatValue(value)
    : `${formatValue(value)} (Reiwa ${Number(eraYear)})`;
}

export function listZoomTargets(document: Document): ZoomTarget[] {
  return SOURCE_FIELDS.flatMap(field => {
    const source = findValueSource(document, field);
    const label = getTargetLabel(document, field);
    return source && label
      ? { ...source, label, interpretation: interpretValue(document, source) }
      : [];
  });
}
