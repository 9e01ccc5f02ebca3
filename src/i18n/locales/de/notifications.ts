import type { Translation } from '@/i18n/translation';

export const notifications: Translation<'notifications'> = {};
