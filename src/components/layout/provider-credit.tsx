import type { ReactElement } from 'react';

import { TextLink } from '@/components/ui/text-link';
import { OPEN_METEO_URL } from '@/constants/links';
import { useFormatter } from '@/hooks/use-formatter';

/** The provider's licence requires this link beside each display of its data. */
export function ProviderCredit(): ReactElement {
  const { t } = useFormatter();
  return <TextLink label={t('common.providerCredit')} url={OPEN_METEO_URL} />;
}
