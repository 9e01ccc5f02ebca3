import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { TimeSheet } from '@/components/notifications/time-sheet';
import { MINUTES_PER_HOUR } from '@/lib/local-time';
import type { TimePickerProps } from '@/services/notifications/time-picker';
import { useDisplayStore } from '@/stores/display-store';

/** The pickers take a whole date. A fixed one keeps a DST change today from skipping an hour. */
function convertMinutesToDate(minutes: number): Date {
  return new Date(2025, 0, 15, 0, minutes);
}

function convertDateToMinutes(date: Date): number {
  return date.getHours() * MINUTES_PER_HOUR + date.getMinutes();
}

function AndroidTimePicker({ initialMinutes, onConfirm, onCancel }: TimePickerProps): null {
  const is24Hour = useDisplayStore((state) => state.options.uses24HourClock);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour,
      value: convertMinutesToDate(initialMinutes),
      onValueChange: (_event, date) => onConfirm(convertDateToMinutes(date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosTimePicker(props: TimePickerProps): ReactElement {
  return (
    <TimeSheet
      {...props}
      renderInput={(minutes, onChange) => (
        <DateTimePicker
          mode="time"
          display="spinner"
          value={convertMinutesToDate(minutes)}
          onValueChange={(_event, date) => onChange(convertDateToMinutes(date))}
          style={{ alignSelf: 'center' }}
        />
      )}
    />
  );
}

export const DeviceTimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;
