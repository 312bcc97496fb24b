const WORD = "(?:cancell?ed|postponed)";
const AT_START = new RegExp(`^[^a-z0-9]*${WORD}\\b`, "i");
const AT_END = new RegExp(`(\\b(?:not|if|unless) )?\\b${WORD}[^a-z0-9]*$`, "i");

/** Many calendars call an event off by editing its title: "CANCELLED: Book club". */
export function isCancelled({ title }: { title: string }): boolean {
  if (AT_START.test(title)) return true;
  const ending = AT_END.exec(title);
  return ending !== null && !ending[1];
}
