import type { ReactElement } from 'react';
import { Linking, Pressable } from 'react-native';

import { Text } from './text';

export function TextLink({ label, url }: { label: string; url: string }): ReactElement {
  return (
    <Pressable
      role="link"
      onPress={() => void Linking.openURL(url)}
      className="min-h-11 justify-center self-center px-2 active:opacity-60"
    >
      <Text variant="caption" className="text-center underline">
        {label}
      </Text>
    </Pressable>
  );
}
