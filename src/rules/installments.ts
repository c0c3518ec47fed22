import type { Installment } from '../api/types';

/**
 * Returns the index of the installment that supplies the deadline and amount:
 * the first unpaid one, the last one when all are paid, or -1 for an empty list.
 */
export function getCurrentInstallmentIndex(
  installments: readonly Installment[],
): number {
  const unpaidIndex = installments.findIndex(installment => !installment.paid);
  return unpaidIndex === -1 ? installments.length - 1 : unpaidIndex;
}

export function getCurrentInstallment(
  installments: readonly Installment[],
): Installment | undefined {
  return installments[getCurrentInstallmentIndex(installments)];
}
