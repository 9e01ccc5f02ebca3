import type { Translation } from '@/i18n/translation';

export const format: Translation<'format'> = {};
