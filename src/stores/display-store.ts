import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { createFormatter, type Formatter, type FormatterOptions } from '@/lib/formatter';
import { getDisplayOptions } from '@/services/settings/display-options';

import { useSettingsStore } from './settings-store';

interface DisplayState {
  options: FormatterOptions;
  formatter: Formatter;
}

function createDisplayState(options: FormatterOptions): DisplayState {
  return { options, formatter: createFormatter(options) };
}

export const useDisplayStore = create<DisplayState>(() =>
  createDisplayState(getDisplayOptions(useSettingsStore.getState())),
);

/** Reads the settings and the device's preferences again; replaces the formatter only if they changed. */
export function updateDisplayOptions(): void {
  const options = getDisplayOptions(useSettingsStore.getState());
  if (!shallow(options, useDisplayStore.getState().options)) {
    useDisplayStore.setState(createDisplayState(options));
  }
}

useSettingsStore.subscribe(updateDisplayOptions);
