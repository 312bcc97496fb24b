import { cutPoint, tidy } from "../text/text";

export const MAX_CHUNK_LENGTH = 3000;

const BARE_ADDRESS = /\(?\b(?:https?:\/\/|www\.|pic\.twitter\.com\/)\S*[^\s.,;:!?]/g;
/** WordPress ends a summary with this, and some voices read it out. */
const CUT_MARK = / ?\[(?:…|\.\.\.)\]$/;
const SAYS_SOMETHING = /[0-9a-z\u00c0-\u1fff\u3040-\ud7ff]/i;
const STOP = /[.!?…]["”’')\]]* (?=["“‘'([]?[A-Z0-9À-Þ])/g;
const ABBREVIATIONS = new Set(
  (
    "mr mrs ms mx dr prof rev fr sr jr st mt ft ave blvd rd ln ct pl sq rte hwy apt ste no nos " +
    "gov sen rep gen col capt lt sgt det supt hon pres asst dept inc corp co ltd bros assn univ " +
    "jan feb mar apr jun jul aug sep sept oct nov dec mon tue tues wed thu thurs fri sat sun " +
    "mass conn calif fla ill mich penn vs etc approx est vol fig ch sec ext"
  ).split(" "),
);

/** When in doubt the sentence runs on: the voice still pauses, whereas a wrong split is heard. */
function endsSentence(line: string, stop: number): boolean {
  if (line[stop] !== ".") return true;
  const word = line.slice(line.lastIndexOf(" ", stop) + 1, stop).replace(/^["“‘'([]+/, "");
  const initials = /^(?:[a-z]{1,2}\.)*[a-z]$/i.test(word);
  return !initials && !ABBREVIATIONS.has(word.toLowerCase());
}

function addSentence(chunks: string[], sentence: string): void {
  let rest = sentence;
  while (rest !== "") {
    const end = cutPoint(rest, MAX_CHUNK_LENGTH);
    chunks.push(rest.slice(0, end));
    rest = rest.slice(end).trimStart();
  }
}

/** The title, then the prose a sentence at a time: Android can only resume from a chunk's start. */
export function speechChunks(title: string, prose: string): string[] {
  const chunks: string[] = [];
  addSentence(chunks, title);
  for (const written of prose.split("\n")) {
    const hasAddress = ["http", "www.", ".com/"].some((sign) => written.includes(sign));
    const uncut = written.endsWith("]") ? written.replace(CUT_MARK, "") : written;
    const line = hasAddress ? tidy(uncut.replace(BARE_ADDRESS, "")) : uncut;
    if (!SAYS_SOMETHING.test(line)) continue;
    let start = 0;
    for (let stop = STOP.exec(line); stop; stop = STOP.exec(line)) {
      if (!endsSentence(line, stop.index)) continue;
      addSentence(chunks, line.slice(start, STOP.lastIndex - 1));
      start = STOP.lastIndex;
    }
    addSentence(chunks, line.slice(start));
  }
  return chunks;
}
