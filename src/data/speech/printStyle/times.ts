// "10 a.m.-2 p.m." is "10 AM to 2 PM".
import { rangeWord, stopAfter, WEEKDAY, wordBefore } from "./context";
import type { Rule, Say } from "./rule";

const CLOCK = "(?:1[0-2]|0?[1-9])(?:[:.][0-5]\\d)?";
const HALF_OF_DAY = "(?:[ap]\\.m\\b\\.?|[AP]\\.M\\b\\.?|[ap]m\\b|[AP]M\\b)";
const NAMED_HOUR = "(?:[Nn]oon|[Mm]idnight|dawn|dusk|sunset|close)\\b";
const DASH = "(?: ?[-–] ?|—)";

/** Also matches the start of a range, as in "7:00 to 9:00 p.m." */
const WHOLE_HOUR = new RegExp(`:00(?= ?${HALF_OF_DAY}| (?:to|and) ${CLOCK} ?${HALF_OF_DAY})`, "g");

const sayTimeDash: Say = ([form, start, bareEnd], { before }) => {
  const isBareStart = /^\d+$/.test(start);
  // "Room 5 - 7 p.m." names a room, and "7 p.m. - 5 bands" says what is on.
  if (isBareStart && form.includes(" ") && /^[A-Z](?!\w+days?\b)[a-z]+$/.test(wordBefore(before))) {
    return undefined;
  }
  if (/^\d+$/.test(bareEnd ?? "") && (isBareStart || /[ —]$/.test(form))) return undefined;
  return `${start} ${rangeWord(before)} `;
};

const sayTime: Say = ([, clock, half], { before, after }) => {
  if (/^[A-Za-z]/.test(after)) return undefined;
  // In "the 7 p.m. Mass" the capital starts no sentence.
  const stop = stopAfter(half, after, !/^(?:the|an?)$/i.test(wordBefore(before)));
  return `${clock} ${half[0].toUpperCase()}M${stop}`;
};

export const TIMES: Rule[] = [
  {
    needs: ["-", "–", "—"],
    form: new RegExp(
      `\\b(${CLOCK}(?: ?${HALF_OF_DAY}(?: ${WEEKDAY})?)?|${NAMED_HOUR})${DASH}(?=${CLOCK} ?${HALF_OF_DAY}|(\\d\\d?(?::\\d\\d)?\\b|${NAMED_HOUR}))`,
      "g",
    ),
    say: sayTimeDash,
  },
  { needs: [":00"], form: WHOLE_HOUR, say: () => "" },
  {
    needs: ["m.", "M.", "am", "pm", ".m"],
    form: new RegExp(`\\b(${CLOCK}) ?(${HALF_OF_DAY})`, "g"),
    say: sayTime,
  },
];
