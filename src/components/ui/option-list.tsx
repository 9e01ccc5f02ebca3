import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Icon } from './icon';
import { ListGroup } from './list-group';
import { ListRow } from './list-row';
import type { Option } from './segmented-control';

interface OptionListProps<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Each row gets `<testID>-<value>`. */
  testID: string;
}

export function OptionList<Value extends string>(props: OptionListProps<Value>): ReactElement {
  const { options, value, onChange, testID } = props;
  return (
    <ListGroup>
      {options.map((option) => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          testID={`${testID}-${option.value}`}
          label={option.label}
          accessory={option.value === value ? <Icon icon={Check} color="primary" /> : null}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ListGroup>
  );
}
