import type { Translation } from '@/i18n/translation';

export const places: Translation<'places'> = {};
