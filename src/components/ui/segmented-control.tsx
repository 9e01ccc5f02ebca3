import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

import { Text } from './text';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  /** Spoken by screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Each segment gets `<testID>-<value>`. */
  testID: string;
}

export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactElement {
  const { label, options, value, onChange, testID } = props;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-muted">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            testID={`${testID}-${option.value}`}
            onPress={() => {
              void selectionAsync();
              onChange(option.value);
            }}
            className="min-h-11 flex-1 p-[3px] active:opacity-70"
          >
            <View
              className={mergeClasses(
                'grow justify-center rounded-[9px] px-1.5 py-1',
                isSelected && 'bg-selected',
              )}
            >
              <Text
                variant="detail"
                maxFontSizeMultiplier={1.4}
                className={mergeClasses(
                  'text-center font-medium',
                  isSelected && 'font-semibold text-foreground',
                )}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
