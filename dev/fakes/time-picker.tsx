import type { ReactElement } from 'react';

import { TimeSheet } from '@/components/notifications/time-sheet';
import { MINUTE_MS } from '@/constants/durations';
import { useColor } from '@/hooks/use-color';
import type { TimePickerProps } from '@/services/notifications/time-picker';

function formatInputValue(minutes: number): string {
  return new Date(minutes * MINUTE_MS)
    .toISOString()
    .slice('YYYY-MM-DDT'.length, -':00.000Z'.length);
}

/** The phone's pickers draw nothing in a browser, so this uses the browser's own. */
export function BrowserTimePicker(props: TimePickerProps): ReactElement {
  const colors = { color: useColor('foreground'), background: useColor('card') };
  return (
    <TimeSheet
      {...props}
      renderInput={(minutes, onChange) => (
        <input
          type="time"
          data-testid="time-input"
          aria-label={props.title}
          defaultValue={formatInputValue(minutes)}
          onChange={({ target }) => {
            if (target.value !== '') onChange(target.valueAsNumber / MINUTE_MS);
          }}
          style={{
            ...colors,
            colorScheme: 'light dark',
            padding: 20,
            borderRadius: 12,
            font: '32px system-ui',
          }}
        />
      )}
    />
  );
}
