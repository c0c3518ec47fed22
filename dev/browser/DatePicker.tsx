import type { ReactNode } from 'react';

import type { DatePickerProps } from '../../src/platform';

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DatePicker({
  isVisible,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  if (!isVisible) {
    return null;
  }
  return (
    <dialog ref={showModal} className="date-picker" onCancel={onCancel}>
      <form
        onSubmit={event => {
          event.preventDefault();
          onConfirm(event.currentTarget.date.value);
        }}
      >
        <label>
          {title}
          <input
            data-testid="date-picker"
            type="date"
            name="date"
            defaultValue={value}
            min={minimumDate}
            max={maximumDate}
            required
          />
        </label>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button type="submit">Set date</button>
      </form>
    </dialog>
  );
}
