import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { EventValues, ValidEventValues } from './eventValues';
import { adjustEndDate, adjustLineTimes } from './period';

export type EventForm = UseFormReturn<EventValues, unknown, ValidEventValues>;

const SOURCE_FIELDS = ['startDate', 'start', 'end'] as const;

/** Keeps the end date and the lines in step with the event's start date and times. */
export function useLinkedTimes(form: EventForm): void {
  useEffect(() => {
    let lastValues = form.getValues();
    return form.subscribe({
      formState: { values: true },
      callback() {
        const previous = lastValues;
        const next = form.getValues();
        // setValue calls this callback again, which must then find no change.
        lastValues = next;
        if (SOURCE_FIELDS.every((name) => previous[name] === next[name]))
          return;

        form.setValue('endDate', adjustEndDate(previous, next));
        next.lines.forEach((line, index) => {
          const times = adjustLineTimes(line, previous, next);
          for (const name of SOURCE_FIELDS) {
            form.setValue(`lines.${index}.${name}`, times[name]);
          }
        });
      },
    });
  }, [form]);
}
