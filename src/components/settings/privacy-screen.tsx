import type { ReactElement } from 'react';

import { DocumentScreen } from '@/components/layout/document-screen';
import { useFormatter } from '@/hooks/use-formatter';

const SECTIONS = ['device', 'requests', 'location', 'purchases', 'deletion'] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useFormatter();
  const sections = SECTIONS.map((key) => ({
    title: t(`settings.privacy.${key}.title`),
    body: t(`settings.privacy.${key}.body`),
  }));
  return <DocumentScreen title={t('settings.privacy.title')} sections={sections} />;
}
