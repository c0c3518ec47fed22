import type { ReactElement } from 'react';

import type { DeadlineKind } from '../../../api/types';
import { FormField } from '../../../components/FormField';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../../components/SegmentedControl';
import type { EditFieldsViewModel } from '../viewmodel/useEditFieldsViewModel';
import { DateField } from './DateField';
import { SourceCard } from './SourceCard';

const DATED_KIND_OPTIONS: readonly SegmentOption<DeadlineKind>[] = [
  { value: 'pay', label: 'Pay' },
  { value: 'reply', label: 'Reply' },
  { value: 'submit', label: 'Submit' },
  { value: 'visit', label: 'Visit' },
];

const KIND_OPTIONS: readonly SegmentOption<DeadlineKind>[] = [
  ...DATED_KIND_OPTIONS,
  { value: 'none', label: 'None' },
];

export function DeadlineFields({
  viewModel,
}: {
  viewModel: EditFieldsViewModel;
}): ReactElement {
  const { values, errors, hasInstallments, deadlineSource, changeValues } =
    viewModel;

  return (
    <>
      <DateField
        label="Deadline date"
        value={values.deadline}
        error={errors.deadline}
        defaultDate={viewModel.today}
        clearable={!hasInstallments}
        onChange={deadline => changeValues({ deadline })}
      />
      <FormField label="Deadline kind" error={errors.deadlineKind}>
        <SegmentedControl
          label="Deadline kind"
          options={hasInstallments ? DATED_KIND_OPTIONS : KIND_OPTIONS}
          value={values.deadlineKind}
          onChange={deadlineKind => changeValues({ deadlineKind })}
        />
      </FormField>
      {deadlineSource && (
        <SourceCard
          source={deadlineSource}
          onPress={viewModel.openValueSource}
        />
      )}
    </>
  );
}
