// When in doubt a sentence runs on: the voice still pauses there, whereas a wrong split is heard.
import { isKnownAbbreviation } from "../speech/printStyle/abbreviations";

const STOP = /[.!?]["”’')\]]{0,3} (?=["“‘'([]?[A-Z0-9À-Þ])/g;
const LONGEST_ABBREVIATION = 12;
/** Those that the voice is given as written. The tables of print style have the rest. */
const OTHER_ABBREVIATIONS = new Set(
  (
    "Mr Mrs Ms Mx Messrs Esq Comm Cong Coun Ext Inst Elem Admin Fig Art Sect Chap " +
    "vs etc approx est ext vol fig pp ft oz lb lbs sq mi min hr hrs dept"
  ).split(" "),
);
/** Single letters with dots, as in "p.m.", or a capital and no vowel, as in "Blvd". */
const SHORT_FORM = /^(?:(?:[A-Za-z]{1,2}\.)*[A-Za-z]|[A-Z][b-df-hj-np-tv-xz]+|[HP]k?wy)$/;

/**
 * These start a sentence, even after a dot that also ends an abbreviation. The second group is also
 * capitalised inside a heading, as in "Elm St. In Bad Shape".
 */
const OPENING_WORD = new RegExp(
  "^[“\"]?(?:(?:The|This|That|These|Those|There|Then|He|She|It|They|We|You|His|Her|Its|Their)(?:['’][a-z]+)? |" +
    "(?:A|An|And|But|If|When|After|As|At|By|For|In|On|All|Both|Some|Others|No) [a-z\\d])",
);
/** An initial, or a word that leads into a name, as in "Lee vs. The City". */
const LEADS_INTO_NAME = /^(?:[A-Za-z]|[Vv]s|e\.g|i\.e)$/;
/** "He" and "You" are surnames too. "Dr." after a name is a street's. */
const BEFORE_SURNAME = /(?:\b(?:Mrs?|Ms|Prof)|(?:^|\b[a-z]+,? )Dr)\. (?:He|You)/;

function isAbbreviation(word: string): boolean {
  const capitalised = word[0] + word.slice(1).toLowerCase();
  return (
    isKnownAbbreviation(`${capitalised}.`) ||
    OTHER_ABBREVIATIONS.has(capitalised) ||
    SHORT_FORM.test(word)
  );
}

/** `next` is where the following sentence would start. */
function endsSentence(line: string, stop: number, next: number): boolean {
  const opensAnother = (): boolean => OPENING_WORD.test(line.slice(next, next + 16));
  // After `?"` or `!"` the sentence often goes on to say who spoke.
  if (line[stop] !== ".") return next === stop + 2 || opensAnother();
  const before = line.slice(Math.max(stop - LONGEST_ABBREVIATION, 0), stop);
  // Neither an ellipsis nor an item's number ends one.
  if (/(?:\. ?|^\d{1,2})$/.test(before)) return false;
  const word = /(?:^|[^\w.’'À-ÿ])'?([A-Za-z.]+)$/.exec(before)?.[1];
  if (!word || !isAbbreviation(word)) return true;
  if (LEADS_INTO_NAME.test(word) || !opensAnother()) return false;
  return !BEFORE_SURNAME.test(line.slice(Math.max(stop - 20, 0), next + 3));
}

/**
 * The sentences of one tidy line, which give the line back when joined by spaces.
 * With a `limit`, only that many are looked for.
 */
export function sentencesOf(line: string, limit = Infinity): string[] {
  const sentences: string[] = [];
  let start = 0;
  STOP.lastIndex = 0;
  for (let stop = STOP.exec(line); stop; stop = STOP.exec(line)) {
    if (!endsSentence(line, stop.index, STOP.lastIndex)) continue;
    sentences.push(line.slice(start, STOP.lastIndex - 1));
    if (sentences.length === limit) return sentences;
    start = STOP.lastIndex;
  }
  sentences.push(line.slice(start));
  return sentences;
}

/** Without a last sentence that breaks off. One that ends in an abbreviation may have. */
export function wholeSentencesOf(line: string): string[] {
  if (/[!?]["”’')\]]*$/.test(line.slice(-4))) return sentencesOf(line);
  // A dummy word is added. It becomes its own sentence only if the last real one has ended.
  return sentencesOf(`${line} X`).slice(0, -1);
}
