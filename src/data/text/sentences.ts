// When in doubt a sentence runs on: the voice still pauses there, whereas a wrong split is heard.

/** After `?"` or `!"` the sentence often goes on to say who spoke. */
const STOP = /(?:\.["”’')\]]{0,3}|[!?]) (?=["“‘'([]?[A-Z0-9À-Þ])/g;
const LONGEST_ABBREVIATION = 12;
const ABBREVIATIONS = new Set(
  (
    "Mr Mrs Ms Mx Messrs Dr Prof Rev Fr Sr Jr Esq Gov Sen Sens Rep Reps Gen Col Maj Capt Lieut Adm " +
    "Det Ofc Dep Supt Hon Pres Asst Atty Sec Amb Dir Comm Cong Coun Ald Dist " +
    "Ave Apt Ste Rte Ter Terr Cir Ext Dept Inc Corp Co Bros Assn Assoc Univ Inst Elem Admin " +
    "Jan Feb Mar Apr Jun Jul Aug Sep Sept Oct Nov Dec Mon Tue Tues Wed Thu Thur Thurs Fri Sat Sun " +
    "Ala Ariz Ark Calif Colo Conn Del Fla Ga Ill Ind Kan Ky La Mass Mich Minn Miss Mo Mont Neb Nev " +
    "Okla Ore Pa Penn Tenn Va Wash Wis Wyo No Nos Vol Fig Art Sect Chap " +
    "vs etc approx est ext vol fig pp ft oz lb lbs sq mi min hr hrs dept"
  ).split(" "),
);
/** Single letters with dots, as in "p.m.", or a capital and no vowel, as in "Blvd". */
const SHORT_FORM = /^(?:(?:[A-Za-z]{1,2}\.)*[A-Za-z]|[A-Z][b-df-hj-np-tv-xz]+|[HP]k?wy)$/;

function isAbbreviation(word: string): boolean {
  const capitalised = word[0] + word.slice(1).toLowerCase();
  return (
    ABBREVIATIONS.has(capitalised) || SHORT_FORM.test(word) || /^(?:MRS?|MS|DR|ST)$/.test(word)
  );
}

function endsSentence(line: string, stop: number): boolean {
  if (line[stop] !== ".") return true;
  const before = line.slice(Math.max(stop - LONGEST_ABBREVIATION, 0), stop);
  // Neither an ellipsis nor an item's number ends one.
  if (/(?:\. ?|^\d{1,2})$/.test(before)) return false;
  const word = /(?:^|[^\w.’'À-ÿ])'?([A-Za-z.]+)$/.exec(before)?.[1];
  return !word || !isAbbreviation(word);
}

/** The sentences of one tidy line, which give the line back when joined by spaces. */
export function sentencesOf(line: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (let stop = STOP.exec(line); stop; stop = STOP.exec(line)) {
    if (!endsSentence(line, stop.index)) continue;
    sentences.push(line.slice(start, STOP.lastIndex - 1));
    start = STOP.lastIndex;
  }
  sentences.push(line.slice(start));
  return sentences;
}
