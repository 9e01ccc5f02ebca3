import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useFormatter } from '@/hooks/use-formatter';

export function BackButton(props: { onPress: () => void; className: string }): ReactElement {
  const { t } = useFormatter();
  return (
    <IconButton icon={ArrowLeft} isDirectional label={t('common.back')} testID="back" {...props} />
  );
}
