import type { Translation } from '@/i18n/translation';

export const caption: Translation<'caption'> = {};
