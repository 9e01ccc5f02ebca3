import type { Translation } from '@/i18n/translation';

export const onboarding: Translation<'onboarding'> = {};
