// Respells local names for the voice, from `pronunciations` in city.json.
import type { City } from "../city/city";
import { tidySpaces } from "../text/text";
import { sayPrintStyle } from "./printStyle/printStyle";

type Pronunciations = City["pronunciations"];
type Respelling = { name: string; said: string };

/** For comparing. It keeps the text's length, which "İ" in lower case would not. */
const fold = (text: string): string => text.replaceAll("İ", "i").toLowerCase().replaceAll("’", "'");

const respellingsCache = new WeakMap<Pronunciations, Respelling[]>();

function respellingsOf(pronunciations: Pronunciations): Respelling[] {
  const respellings =
    respellingsCache.get(pronunciations) ??
    Object.entries(pronunciations).flatMap(([written, said]) => {
      // Names are respelt after print style, by when "Comm. Ave." is "Comm. Avenue".
      const names = [tidySpaces(written), sayPrintStyle(`${tidySpaces(written)},`).slice(0, -1)];
      return [...new Set(names)].map((name) => ({ name: fold(name), said }));
    });
  respellingsCache.set(pronunciations, respellings);
  return respellings;
}

/** An apostrophe joins a word, as in "O'Neil" and "don't", unless it makes a possessive. */
const isWholeWord = (text: string, start: number, end: number): boolean =>
  !/[\wÀ-ɏ]'?$/.test(text.slice(Math.max(start - 2, 0), start)) &&
  !/^(?!'s\b)'?[\wÀ-ɏ]/.test(text.slice(end, end + 3));

export function respell(text: string, pronunciations: Pronunciations): string {
  const respellings = respellingsOf(pronunciations);
  if (respellings.length === 0) return text;
  const folded = fold(text);
  const found: (Respelling & { start: number })[] = [];
  for (const { name, said } of respellings) {
    for (
      let start = folded.indexOf(name);
      start >= 0;
      start = folded.indexOf(name, start + name.length)
    ) {
      if (isWholeWord(folded, start, start + name.length)) found.push({ name, said, start });
    }
  }
  // A phrase wins over its first word.
  found.sort((a, b) => a.start - b.start || b.name.length - a.name.length);
  let result = "";
  let copied = 0;
  for (const { name, said, start } of found) {
    if (start < copied) continue;
    result += text.slice(copied, start) + said;
    copied = start + name.length;
  }
  return result + text.slice(copied);
}
