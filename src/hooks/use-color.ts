import { useCSSVariable } from 'uniwind';

export type ColorToken =
  | 'background'
  | 'card'
  | 'foreground'
  | 'muted'
  | 'muted-foreground'
  | 'border'
  | 'control'
  | 'primary'
  | 'primary-foreground'
  | 'rain'
  | 'rain-muted'
  | 'dry'
  | 'maybe'
  | 'drizzle'
  | 'snow'
  | 'warning'
  | 'destructive';

/** Returns a token of global.css in the present theme, for props that take no class name. */
export function useColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}
