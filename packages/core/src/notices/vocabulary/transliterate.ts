const CYRILLIC = 'абвгдеёжзийклмнопрстуфхцчшщъыьэюя';
const SPELLINGS =
  `a b [vw] g d [yj]?e (e|[yij]?o) (zh|j|g|z) z i [yij]? k l m n o p r s t [uy] f (k?h|x) (t[scz]|cz?) (ch|4) sh
  (shch|sch|shh?) '? [yi]'?  ['j]? e [yij]?u [yij]?a`.split(/\s+/);

/** A Russian phrase as a pattern for the many ways in which banks spell it in Latin letters. */
export const transliterate = (phrase: string): string =>
  phrase.replace(/[а-яё]/g, (letter) => `(${SPELLINGS[CYRILLIC.indexOf(letter)]})`);
