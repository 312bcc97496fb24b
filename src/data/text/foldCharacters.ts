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

/** Text without case, accents or curly quotes. Restaurants' ids come from it: a change loses favourites. */
export const foldCharacters = (text: string): string =>
  text.replace(/[\u0080-\ud7ff\ue000-\uffff]/g, foldCharacter).toLowerCase();
