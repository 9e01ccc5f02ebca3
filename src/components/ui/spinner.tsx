import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColor, type ColorToken } from '@/hooks/use-color';
import { useFormatter } from '@/hooks/use-formatter';

export function Spinner({ color = 'primary' }: { color?: ColorToken }): ReactElement {
  const { t } = useFormatter();
  return <ActivityIndicator aria-label={t('common.loading')} color={useColor(color)} />;
}
