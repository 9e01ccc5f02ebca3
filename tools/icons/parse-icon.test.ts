import { parseIcon } from './parse-icon';

const PARTS = '<svg><path id="square" d="M0 0H2V2H0Z"/></svg>';

function parsePaths(body: string) {
  return parseIcon(`<svg viewBox="0 0 48 48">${body}</svg>`, PARTS).paths;
}

describe('parseIcon', () => {
  test('applies the transform and fill of a use element to the part', () => {
    const body = '<use href="../parts.svg#square" transform="translate(10 20)" fill="#ff0000"/>';

    expect(parsePaths(body)).toEqual([{ d: 'M10 20H12V22H10Z', color: '#ff0000' }]);
  });

  test('applies the inner transform before the outer one', () => {
    const body = '<g transform="translate(10 0)"><path d="M1 1L2 3" transform="scale(2)"/></g>';

    expect(parsePaths(body)[0]?.d).toBe('M12 2L14 6');
  });

  test('scales the stroke width with the path', () => {
    const body =
      '<path d="M0 0H4" stroke="#fff" stroke-width="2" transform="rotate(30) scale(3)"/>';

    expect(parsePaths(body)[0]?.strokeWidth).toBe(6);
  });

  test('rejects an unknown part id', () => {
    expect(() => parsePaths('<use href="../parts.svg#hail"/>')).toThrow('id "hail"');
  });

  test('rejects an element that the native formats cannot express', () => {
    expect(() => parsePaths('<filter/>')).toThrow('Unsupported element <filter>');
  });
});
