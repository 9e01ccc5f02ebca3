import type { Translation } from '@/i18n/translation';

export const search: Translation<'search'> = {};
