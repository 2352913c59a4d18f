/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
};

/** Removes case, accents and punctuation: "Côte d’Ivoire" gives "cote divoire". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'‘’ʻ]/g, '')
    .replace(/[ßæœøłđðı]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/&/g, ' and ')
    .replace(/[\s,()-]+/g, ' ')
    .trim();
}
