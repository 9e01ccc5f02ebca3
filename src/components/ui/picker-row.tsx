import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { ListRow } from './list-row';
import { OptionList } from './option-list';
import { Sheet } from './sheet';

type PickerRowProps<Value extends string> = Omit<
  ComponentProps<typeof OptionList<Value>>,
  'testID'
> & {
  icon: LucideIcon;
  label: string;
  testID: string;
  /** Each option gets `<optionTestID>-<value>`. */
  optionTestID: string;
};

/** A row that shows the chosen option and opens a sheet with all of them. */
export function PickerRow<Value extends string>(props: PickerRowProps<Value>): ReactElement {
  const { icon, label, options, value, onChange, testID, optionTestID } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        testID={testID}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <OptionList
          options={options}
          value={value}
          testID={optionTestID}
          onChange={(chosenValue) => {
            setIsOpen(false);
            onChange(chosenValue);
          }}
        />
      </Sheet>
    </>
  );
}
