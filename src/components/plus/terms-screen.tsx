import type { ReactElement } from 'react';

import { DocumentScreen } from '@/components/layout/document-screen';
import { useFormatter } from '@/hooks/use-formatter';

const SECTIONS = ['use', 'subscription', 'preview', 'ending', 'refunds'] as const;

export function TermsScreen(): ReactElement {
  const { t } = useFormatter();
  const sections = SECTIONS.map((key) => ({
    title: t(`plus.terms.${key}.title`),
    body: t(`plus.terms.${key}.body`),
  }));
  return <DocumentScreen title={t('plus.terms.title')} sections={sections} />;
}
