import type { Translation } from '@/i18n/translation';

export const plus: Translation<'plus'> = {};
