import type { Translation } from '@/i18n/translation';

export const today: Translation<'today'> = {};
