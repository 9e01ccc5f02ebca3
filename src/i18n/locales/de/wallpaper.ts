import type { Translation } from '@/i18n/translation';

export const wallpaper: Translation<'wallpaper'> = {};
