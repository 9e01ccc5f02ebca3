import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useColor } from '@/hooks/use-color';

import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'description' | 'testID'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the target and the one focus stop; the switch only shows the state. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const trackColor = { true: useColor('primary'), false: useColor('control') };
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View aria-hidden className="pointer-events-none">
          <Switch value={isOn} trackColor={trackColor} thumbColor="white" />
        </View>
      }
    />
  );
}
