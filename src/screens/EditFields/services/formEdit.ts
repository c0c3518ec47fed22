import type { Document, DocumentEdit } from '../../../api/types';
import { FORM_FIELDS } from '../../../rules/documentEdit';
import { getCurrentInstallment } from '../../../rules/installments';
import { parseAmountInput } from './amountInput';
import type { FormValues } from './formValues';

type FormFields = Pick<Document, (typeof FORM_FIELDS)[number]>;

function parseFormValues(values: FormValues): FormFields {
  const amountYen = parseAmountInput(values.amount);
  return {
    titleEn: values.title.trim(),
    deadline: values.deadline,
    deadlineKind: values.deadlineKind,
    amountYen,
    amountKind: amountYen === null ? 'none' : values.amountKind,
    note: values.note.trim() || null,
  };
}

/**
 * Returns the fields in which the valid `values` differ from `original`, the
 * document that the form opened with. Other fields keep any edit from another phone.
 */
export function createFormEdit(
  original: Document,
  values: FormValues,
): DocumentEdit {
  const fields = parseFormValues(values);
  const changes: Partial<FormFields> = Object.fromEntries(
    FORM_FIELDS.filter(field => fields[field] !== original[field]).map(
      field => [field, fields[field]],
    ),
  );
  const installment = getCurrentInstallment(original.installments);
  const { deadline, amountYen, ...otherChanges } = changes;
  if (!installment || (deadline === undefined && amountYen === undefined)) {
    return changes;
  }
  // The row is named by id, because another one may be current when a queued edit arrives.
  return {
    ...otherChanges,
    installments: [{ id: installment.id, dueDate: deadline, amountYen }],
  };
}
