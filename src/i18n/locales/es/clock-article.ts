/** Makes the article of a clock time singular at one o'clock: "las 1 pm" gives "la 1 pm". */
export function correctSpanishClockArticles(text: string): string {
  return text.replace(/\blas (?=0?1[:\u00a0])/g, 'la ');
}
