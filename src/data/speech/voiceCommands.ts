// Voices obey commands in their text: "[[slnc 600000]]" on iOS, "<speak>" on Android, and others
// after a backslash, a backtick or a control character. Removing those characters disarms them.
import { tidySpaces } from "../text/text";

const COMMAND_CHARACTER = /[[\]<>\\`\u0000-\u001f\u007f]/;
/** As in "<5%". */
const COMPARISON = /(^|[ (])([<>]) ?(?=\d)/g;

export function withoutCommands(text: string): string {
  if (!COMMAND_CHARACTER.test(text)) return text;
  return tidySpaces(
    text
      .replace(
        COMPARISON,
        (_all, before: string, sign: string) => `${before}${sign === "<" ? "less" : "more"} than `,
      )
      // An editor's brackets may be inside a word, as in "vote[s]".
      .replace(/[[\]]/g, "")
      .split(COMMAND_CHARACTER)
      .join(" "),
  );
}
