const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

export type SearchQuery =
  | { kind: 'tooShort' }
  | { kind: 'tooLong' }
  | { kind: 'valid'; name: string };

/** Composes the text first, so that decomposed Hangul counts by syllable. */
export function parseSearchQuery(text: string): SearchQuery {
  // The server reads what follows a comma as a country, so a leading one would leave no name.
  const name = text
    .normalize('NFC')
    .replace(/^[\s,]+/, '')
    .trim();
  if (name.length < MIN_QUERY_LENGTH) return { kind: 'tooShort' };
  return name.length > MAX_QUERY_LENGTH ? { kind: 'tooLong' } : { kind: 'valid', name };
}
