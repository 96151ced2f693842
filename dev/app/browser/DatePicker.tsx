import type { DatePickerProps } from '@kinkeli/mobile/src/services/device';
import { useState } from 'react';
import { Choice, Prompt } from './Prompt';

export function DatePicker({ value, minimum, maximum, locale, labels, onPick, onCancel }: DatePickerProps) {
  const [day, setDay] = useState(value);

  return (
    <Prompt title={labels.title} onCancel={onCancel}>
      <form
        lang={locale}
        onSubmit={(event) => {
          event.preventDefault();
          onPick(day);
        }}
      >
        <input
          type="date"
          data-testid="stand-in-date"
          aria-label={labels.title}
          required
          min={minimum}
          max={maximum}
          value={day}
          onChange={(event) => setDay(event.target.value)}
        />
        <div className="pair">
          <Choice id="cancel" onChoose={onCancel}>
            {labels.cancel}
          </Choice>
          <button type="submit" data-testid="stand-in-confirm" className="main">
            {labels.confirm}
          </button>
        </div>
      </form>
    </Prompt>
  );
}
