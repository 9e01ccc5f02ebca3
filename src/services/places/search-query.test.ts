import { parseSearchQuery } from './search-query';

test.each([
  ['one letter between spaces', ' S ', { kind: 'tooShort' }],
  ['one decomposed syllable', '서'.normalize('NFD'), { kind: 'tooShort' }],
  ['two decomposed syllables', '서울'.normalize('NFD'), { kind: 'valid', name: '서울' }],
  ['a name between ideographic spaces', '\u3000東京\u3000', { kind: 'valid', name: '東京' }],
  ['a leading comma', ', Paris', { kind: 'valid', name: 'Paris' }],
  ['101 letters', 'a'.repeat(101), { kind: 'tooLong' }],
])('parses %s', (_, text, expected) => {
  expect(parseSearchQuery(text)).toEqual(expected);
});
