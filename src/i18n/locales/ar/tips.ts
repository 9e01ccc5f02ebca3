import type { Translation } from '@/i18n/translation';

export const tips: Translation<'tips'> = {};
