/** Makes the article of a clock time singular at hours 0 and 1: "das 01h" gives "da 01h". */
export function correctPortugueseClockArticles(text: string): string {
  return text.replace(/(^|\s)(d?a|à)s(?=\s(?:0?1|00)[h:\u00a0])/gi, '$1$2');
}
