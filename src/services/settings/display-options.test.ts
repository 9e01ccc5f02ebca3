import { matchLanguage } from './display-options';

test.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-Hans-SG'], 'zh-Hans'],
  [['in-ID'], 'id'],
  [['sv-SE', 'fr-FR', 'en-US'], 'fr'],
  [['sv-SE'], 'en'],
])('matches the device languages %j to %s', (languageTags, expected) => {
  expect(matchLanguage(languageTags)).toBe(expected);
});
