const integerFormat = new Intl.NumberFormat('en-GB');

/** "32,500" */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** "¥32,500" */
export function formatYen(amountYen: number): string {
  return `¥${formatInteger(amountYen)}`;
}

/** "1 page" or "2 pages" */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
