export const VERDICT_ICON_IDS = ['take', 'maybe', 'none', 'drizzle', 'snow', 'unknown'] as const;

export type VerdictIconId = (typeof VERDICT_ICON_IDS)[number];
