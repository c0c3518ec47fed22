import { useReducer, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Document } from '../../../api/types';
import { useIsAwaitingValues } from '../../../components/useIsAwaitingValues';
import { useOpenValueSource } from '../../../components/useOpenValueSource';
import {
  type DiscardGuard,
  useDiscardGuard,
} from '../../../navigation/useDiscardGuard';
import { getInstallmentLabel } from '../../../rules/documentLabels';
import { needsVerification } from '../../../rules/documentStatus';
import { findValueSource, type ValueSource } from '../../../rules/valueSources';
import {
  editDocument,
  selectToday,
  useAppDispatch,
  useAppSelector,
} from '../../../store';
import type { CalendarDate } from '../../../utils/calendarDate';
import { createFormEdit } from '../services/formEdit';
import { type FormErrors, validateForm } from '../services/formValidation';
import {
  changeFormValues,
  createFormValues,
  type FormValues,
} from '../services/formValues';

export interface EditFieldsViewModel {
  values: FormValues;
  errors: FormErrors;
  today: CalendarDate;
  canSave: boolean;
  /** True for a suspected scam, of which only the title and note can be edited. */
  areValuesWithheld: boolean;
  isUnverified: boolean;
  hasInstallments: boolean;
  installmentLabel: string | null;
  deadlineSource: ValueSource | null;
  amountSource: ValueSource | null;
  discardGuard: DiscardGuard;
  changeValues: (change: Partial<FormValues>) => void;
  openValueSource: (source: ValueSource) => void;
  saveForm: () => void;
}

export function useEditFieldsViewModel(
  document: Document,
): EditFieldsViewModel {
  const dispatch = useAppDispatch();
  const isAwaitingValues = useIsAwaitingValues(document.id);
  // The form keeps the document that it opened with, so a sync never changes what is being edited.
  const [{ original, areValuesWithheld }] = useState({
    original: document,
    areValuesWithheld: document.isSuspectedScam || isAwaitingValues,
  });
  const initialValues = createFormValues(original);
  const [values, changeValues] = useReducer(changeFormValues, initialValues);
  const hasChanges = !shallowEqual(values, initialValues);
  const discardGuard = useDiscardGuard(hasChanges);

  const hasInstallments = original.installments.length > 0;
  const errors = validateForm(values, hasInstallments);

  function saveForm(): void {
    const edit = createFormEdit(original, values);
    // Saving confirms the date and amount, but only if the user could see them.
    dispatch(
      editDocument(
        original.id,
        areValuesWithheld ? edit : { ...edit, isVerified: true },
      ),
    );
    discardGuard.exitWithoutPrompt();
  }

  return {
    values,
    errors,
    today: useAppSelector(selectToday),
    canSave: Object.values(errors).every(error => error === null),
    areValuesWithheld,
    isUnverified: needsVerification(original) && !areValuesWithheld,
    hasInstallments,
    installmentLabel: getInstallmentLabel(original.installments),
    deadlineSource: findValueSource(original, 'deadline'),
    amountSource: findValueSource(original, 'amountYen'),
    discardGuard,
    changeValues,
    openValueSource: useOpenValueSource(),
    saveForm,
  };
}
