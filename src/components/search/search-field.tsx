import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Spinner } from '@/components/ui/spinner';
import { useColor } from '@/hooks/use-color';
import { useFormatter, useIsRightToLeft } from '@/hooks/use-formatter';

interface SearchFieldProps {
  text: string;
  isLoading: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({ text, isLoading, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useFormatter();
  return (
    <View className="mx-3 min-h-12 flex-row items-center gap-2.5 rounded-xl border border-control bg-card ps-3.5 pe-0.5">
      {isLoading ? <Spinner /> : <Icon icon={Search} />}
      <TextInput
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        testID="search-input"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={useColor('muted-foreground')}
        maxFontSizeMultiplier={2}
        value={text}
        onChangeText={onChangeText}
        className="min-h-12 min-w-0 flex-1 text-[17px] text-foreground"
        // Unlike Text, TextInput does not mirror its alignment.
        style={{ textAlign: useIsRightToLeft() ? 'right' : 'left' }}
      />
      {text !== '' && (
        <IconButton
          icon={CircleX}
          size={18}
          color="muted-foreground"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
