import type { Translation } from '@/i18n/translation';

export const scenes: Translation<'scenes'> = {};
