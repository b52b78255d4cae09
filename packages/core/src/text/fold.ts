const BEYOND_ASCII = /[\u0080-\uffff]/;

/**
 * The form in which texts are compared in a search: no case and no accents.
 * Turkish İ and ı both become i, because people search on whichever keyboard is open.
 */
export function foldText(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ı', 'i')
    .replaceAll('ß', 'ss')
    .replaceAll('œ', 'oe')
    .replaceAll('’', "'");
}

/** The folded words of a query. A text matches when it holds all of them, in any order. */
export const searchWords = (query: string): string[] => foldText(query).split(/\s+/).filter(Boolean);

export function matchesSearch(text: string, query: string): boolean {
  const folded = foldText(text);
  return searchWords(query).every((word) => folded.includes(word));
}
