import {useState, type FormEvent, type ReactNode} from 'react';
import {createPortal} from 'react-dom';

import type {DatePickerProps} from '@/services/datePicker';

export function DatePicker({
  day,
  latest,
  onPick,
  onDismiss,
}: DatePickerProps): ReactNode {
  const [chosen, setChosen] = useState(day);

  function submit(event: FormEvent): void {
    event.preventDefault();
    onPick(chosen);
  }

  return createPortal(
    <dialog
      className="calendar"
      aria-label="The phone's calendar"
      ref={dialog => dialog?.showModal()}
      onCancel={onDismiss}>
      <form onSubmit={submit}>
        <input
          type="date"
          aria-label="Day"
          required
          max={latest}
          value={chosen}
          onChange={event => setChosen(event.target.value)}
        />
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
        <button type="submit">OK</button>
      </form>
    </dialog>,
    document.body,
  );
}
