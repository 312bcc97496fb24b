export const QUERY_LENGTH = { min: 2, max: 100 };

// prettier-ignore
const folded = new Map(Object.entries({
  "‘": "'", "’": "'", "ʼ": "'", "“": '"', "”": '"', "–": "-", "—": "-", "‑": "-", "\u00ad": "",
  ß: "ss", ø: "o", Ø: "o", ł: "l", Ł: "l", đ: "d", Đ: "d", æ: "ae", Æ: "ae", œ: "oe", Œ: "oe",
}));

function foldCharacter(character: string): string {
  let plain = folded.get(character);
  if (plain === undefined) {
    plain = character.normalize("NFKD").replace(/[\u0300-\u036f]/g, "");
    folded.set(character, plain);
  }
  return plain;
}

/** Text without case, accents or curly quotes. */
export const fold = (text: string): string =>
  text.replace(/[\u0080-\ud7ff\ue000-\uffff]/g, foldCharacter).toLowerCase();

/** Letters and digits of scripts that put spaces between their words. */
const isWordCode = (code: number): boolean =>
  (code >= 97 && code <= 122) || (code >= 48 && code <= 57) || (code >= 0xc0 && code < 0x2000);

export const queryWords = (query: string): string[] =>
  fold(query)
    .split(/[\s,;]+/)
    .map((word) => word.replace(/^[!-/:-@[-`{-~]+|[!-/:-@[-`{-~]+$/g, ""))
    .filter(Boolean);

function startsAWord(text: string, word: string): boolean {
  let at = text.indexOf(word);
  while (at > 0 && isWordCode(text.charCodeAt(at - 1))) at = text.indexOf(word, at + 1);
  return at >= 0;
}

/** Whether each of the query's words starts a word of the folded text. */
export const matchesAll = (foldedText: string, words: string[]): boolean =>
  words.every((word) => startsAWord(foldedText, word));
