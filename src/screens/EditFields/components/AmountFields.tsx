import type { ReactElement } from 'react';

import { FormField } from '../../../components/FormField';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../../components/SegmentedControl';
import { TextField } from '../../../components/TextField';
import type { FormValues } from '../services/formValues';
import type { EditFieldsViewModel } from '../viewmodel/useEditFieldsViewModel';
import { SourceCard } from './SourceCard';

const KIND_OPTIONS: readonly SegmentOption<FormValues['amountKind']>[] = [
  { value: 'due', label: 'To pay' },
  { value: 'direct_debit', label: 'Direct debit' },
  { value: 'refund', label: 'Refund' },
  { value: 'paid', label: 'Paid' },
];

export function AmountFields({
  viewModel,
}: {
  viewModel: EditFieldsViewModel;
}): ReactElement {
  const { values, errors, amountSource, changeValues } = viewModel;

  return (
    <>
      <TextField
        label="Amount"
        prefix="¥"
        placeholder="No amount"
        value={values.amount}
        error={errors.amount}
        inputMode="numeric"
        returnKeyType="done"
        onChangeText={amount => changeValues({ amount })}
      />
      <FormField label="Amount kind">
        <SegmentedControl
          label="Amount kind"
          options={KIND_OPTIONS}
          value={values.amountKind}
          onChange={amountKind => changeValues({ amountKind })}
        />
      </FormField>
      {amountSource && (
        <SourceCard source={amountSource} onPress={viewModel.openValueSource} />
      )}
    </>
  );
}
