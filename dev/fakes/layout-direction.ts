import type { LayoutDirectionHost } from '@/services/services';

/** A phone swaps left and right text alignment in a right-to-left layout; a browser does not. */
const MIRRORED_ALIGNMENT_CSS = `
  [dir='rtl'] .text-left { text-align: right !important; }
  [dir='rtl'] .text-right { text-align: left !important; }
  input:focus { outline: none; }
`;

export function createBrowserLayoutDirection(): LayoutDirectionHost {
  const style = document.createElement('style');
  style.textContent = MIRRORED_ALIGNMENT_CSS;
  document.head.append(style);
  return {
    setRightToLeft(isRightToLeft) {
      document.documentElement.dir = isRightToLeft ? 'rtl' : 'ltr';
    },
  };
}
