// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th'
};

/** Text as searches compare it: lowercase, without accents, apostrophes or extra spaces. */
export const foldText = (text) =>
  text
    .replace(/['‘’ʼʻ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[æœßøđðłıþ]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();
