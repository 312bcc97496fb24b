const WORD = /\b(?:cancell?ed|postponed)\b/gi;
/** "NOT cancelled", "may be postponed", "why flights get cancelled" */
const DENIED_BEFORE =
  /(?:\b(?:not|never|if|unless|the|get|gets|(?:may|might|could|can) be)|n['’]t) (?:be |been )?$/i;
/** "cancelled if it rains", or "postponed from Jan 5", which is said of the new date. */
const DENIED_AFTER = /^ (?:if|unless|when|only|in case|in the event|from)\b/i;
/** Words that open a reason or a new date. A noun follows in "the postponed bridge repairs". */
const REASON_WORDS =
  `due because owing for by per as on in at after following pending and but a one two
  to until till no not lack inclement this today tonight tomorrow indefinitely rescheduled will see
  please`.split(/\s+/);
const END_OR_REASON = new RegExp(`^\\s*(?:$|[^\\sa-z]|(?:${REASON_WORDS.join("|")})\\b)`, "i");

/**
 * Many calendars call an event off by editing its title: "CANCELLED: Book club", or
 * "Zoning Board - cancelled due to snow".
 */
export function isCancelled({ title }: { title: string }): boolean {
  if (title.search(WORD) < 0) return false;
  return [...title.matchAll(WORD)].some(({ 0: word, index }) => {
    const before = title.slice(0, index);
    const after = title.slice(index + word.length);
    if (DENIED_BEFORE.test(before) || DENIED_AFTER.test(after)) return false;
    const isFirstWord = !/[a-z0-9]/i.test(before);
    const standsOutInCapitals = word === word.toUpperCase() && before !== before.toUpperCase();
    return isFirstWord || standsOutInCapitals || END_OR_REASON.test(after);
  });
}
