import type { LayoutDirectionHost } from '@/services/services';

/**
 * In a right-to-left layout a phone swaps left and right text alignment, and reverses the actions
 * of a swipeable row by `I18nManager.isRTL`. A browser does neither.
 */
const MIRRORED_LAYOUT_CSS = `
  :dir(rtl) > .text-left { text-align: right !important; }
  :dir(rtl) > .text-right { text-align: left !important; }
  :dir(rtl):has(> [data-testid='delete-background']) { flex-direction: row-reverse !important; }
  :dir(rtl):has(> [data-testid='delete-background']) + * { flex-direction: row !important; }
  input:focus { outline: none; }
`;

export function createBrowserLayoutDirection(): LayoutDirectionHost {
  const style = document.createElement('style');
  style.textContent = MIRRORED_LAYOUT_CSS;
  document.head.append(style);
  return {
    setRightToLeft(isRightToLeft) {
      document.documentElement.dir = isRightToLeft ? 'rtl' : 'ltr';
    },
  };
}
