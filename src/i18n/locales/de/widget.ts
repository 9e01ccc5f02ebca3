import type { Translation } from '@/i18n/translation';

export const widget: Translation<'widget'> = {};
