import type { Translation } from '@/i18n/translation';

export const common: Translation<'common'> = {};
