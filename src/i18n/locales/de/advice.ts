import type { Translation } from '@/i18n/translation';

export const advice: Translation<'advice'> = {};
