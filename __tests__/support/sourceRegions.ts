import type { SourceRegion } from '../../src/api/types';

export function createSourceRegion(
  overrides: Partial<SourceRegion> = {},
): SourceRegion {
  return {
    field: 'deadline',
    installmentIndex: null,
    pageIndex: 0,
    box: { x: 600, y: 900, width: 280, height: 40 },
    labelBox: null,
    printedText: '令和9年2月1日',
    ...overrides,
  };
}
