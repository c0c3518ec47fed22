// The phone's side of the edit rule. The server applies the same rule, and both
// are tested with server/tests/vectors/document-edits.json.
import type {
  Document,
  DocumentEdit,
  EditableField,
  Installment,
} from '../api/types';
import { getCurrentInstallment } from './installments';

/** The fields that Edit Fields sets. */
export const FORM_FIELDS = [
  'titleEn',
  'deadline',
  'deadlineKind',
  'amountYen',
  'amountKind',
  'note',
] as const;

const EDITABLE_FIELDS: readonly EditableField[] = [
  ...FORM_FIELDS,
  'isSuspectedScam',
];

function setFields(document: Document, edit: DocumentEdit): Document {
  const {
    deadline = document.deadline,
    amountYen = document.amountYen,
    note = document.note,
  } = edit;
  return {
    ...document,
    deadline,
    amountYen,
    note: note || null,
    titleEn: edit.titleEn ?? document.titleEn,
    deadlineKind: edit.deadlineKind ?? document.deadlineKind,
    amountKind: edit.amountKind ?? document.amountKind,
    remindersOn: edit.remindersOn ?? document.remindersOn,
    isVerified: edit.isVerified ?? document.isVerified,
    isPastDueConfirmed: edit.isPastDueConfirmed ?? document.isPastDueConfirmed,
    isSuspectedScam: edit.isSuspectedScam ?? document.isSuspectedScam,
  };
}

function editInstallments(
  installments: readonly Installment[],
  edit: DocumentEdit,
): Installment[] {
  const currentInstallment = getCurrentInstallment(installments);
  return installments.map(installment => {
    const rowEdit = edit.installments?.find(({ id }) => id === installment.id);
    const fieldEdit = installment === currentInstallment ? edit : undefined;
    return {
      ...installment,
      paid: rowEdit?.paid ?? installment.paid,
      dueDate: rowEdit?.dueDate ?? fieldEdit?.deadline ?? installment.dueDate,
      amountYen:
        rowEdit?.amountYen ?? fieldEdit?.amountYen ?? installment.amountYen,
    };
  });
}

function hasInstallmentChange(
  document: Document,
  original: Document,
  key: keyof Installment,
): boolean {
  return document.installments.some(
    (installment, index) =>
      installment[key] !== original.installments[index]?.[key],
  );
}

function recordEditedFields(document: Document, original: Document): Document {
  const changedFields = EDITABLE_FIELDS.filter(
    field => document[field] !== original[field],
  );
  if (hasInstallmentChange(document, original, 'dueDate')) {
    changedFields.push('deadline');
  }
  if (hasInstallmentChange(document, original, 'amountYen')) {
    changedFields.push('amountYen');
  }
  const editedFields = [
    ...new Set([...original.editedFields, ...changedFields]),
  ];
  return { ...document, editedFields, userEdited: editedFields.length > 0 };
}

function setDone(
  document: Document,
  original: Document,
  edit: DocumentEdit,
  editedAt: string,
): Document {
  const isFullyPaid = document.installments.every(({ paid }) => paid);
  const hasPaidChange = hasInstallmentChange(document, original, 'paid');
  const done = edit.done ?? (hasPaidChange ? isFullyPaid : original.done);
  if (done) {
    return { ...document, done, doneAt: original.doneAt ?? editedAt };
  }
  // An open document always has an unpaid installment.
  const lastInstallment = document.installments.at(-1);
  const installments = document.installments.map(installment =>
    isFullyPaid && installment === lastInstallment
      ? { ...installment, paid: false }
      : installment,
  );
  return { ...document, done, doneAt: null, installments };
}

function setSteps(
  document: Document,
  original: Document,
  edit: DocumentEdit,
): Document {
  const isSameInstallment =
    getCurrentInstallment(document.installments)?.id ===
    getCurrentInstallment(original.installments)?.id;
  const nextSteps = document.nextSteps.map(step => ({
    ...step,
    checked:
      edit.nextSteps?.find(({ id }) => id === step.id)?.checked ??
      (isSameInstallment && step.checked),
  }));
  return { ...document, nextSteps };
}

function withholdScamValues(document: Document): Document {
  if (!document.isSuspectedScam) {
    return document;
  }
  return {
    ...document,
    deadline: null,
    amountYen: null,
    transferDate: null,
    installments: [],
    sourceRegions: [],
  };
}

function deriveDeadlineAndAmount(document: Document): Document {
  const installment = getCurrentInstallment(document.installments);
  const deadline = installment?.dueDate ?? document.deadline;
  const amountYen = installment?.amountYen ?? document.amountYen;
  return {
    ...document,
    deadline,
    amountYen,
    deadlineKind: deadline === null ? 'none' : document.deadlineKind,
    amountKind: amountYen === null ? 'none' : document.amountKind,
  };
}

/** Returns `original` as the server will serve it once it receives `edit`. */
export function applyDocumentEdit(
  original: Document,
  edit: DocumentEdit,
  editedAt: string,
): Document {
  let document: Document = {
    ...setFields(original, edit),
    installments: editInstallments(original.installments, edit),
  };
  document = recordEditedFields(document, original);
  document = setDone(document, original, edit, editedAt);
  document = setSteps(document, original, edit);
  document = withholdScamValues(document);
  return deriveDeadlineAndAmount(document);
}
