import { correctPortugueseClockArticles } from './clock-article';

test.each([
  ['das 01h às 03h', 'da 01h às 03h'],
  ['das 22h às\u00a000h', 'das 22h à\u00a000h'],
  ['até as 1:15\u00a0PM', 'até a 1:15\u00a0PM'],
])('makes the article of "%s" singular', (text, expected) => {
  expect(correctPortugueseClockArticles(text)).toBe(expected);
});

test.each(['das 10h às 11h', 'até as 12\u00a0PM', 'apenas 1\u00a0mm'])(
  'leaves "%s" unchanged',
  (text) => {
    expect(correctPortugueseClockArticles(text)).toBe(text);
  },
);
