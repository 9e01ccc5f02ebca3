import type { Translation } from '@/i18n/translation';

export const weather: Translation<'weather'> = {};
