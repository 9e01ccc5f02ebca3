import { correctSpanishClockArticles } from './clock-article';

test.each([
  ['hasta las 1\u00a0pm', 'hasta la 1\u00a0pm'],
  ['hacia las 01:15', 'hacia la 01:15'],
])('makes the article of "%s" singular', (text, expected) => {
  expect(correctSpanishClockArticles(text)).toBe(expected);
});

test.each(['hasta las 10:00', 'hasta las 12\u00a0pm', 'las 15 horas'])(
  'leaves "%s" unchanged',
  (text) => {
    expect(correctSpanishClockArticles(text)).toBe(text);
  },
);
