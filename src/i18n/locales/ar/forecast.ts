import type { Translation } from '@/i18n/translation';

export const forecast: Translation<'forecast'> = {};
