const WORD = /\b(?:cancell?ed|postponed)\b/gi;
/** "NOT cancelled", "may be postponed", "why flights get cancelled" */
const DENIED_BEFORE =
  /(?:\b(?:not|never|if|unless|the|get|gets|(?:may|might|could|can) be)|n['’]t) (?:be |been )?$/i;
/** "cancelled if it rains", or "postponed from Jan 5", which is said of the new date. */
const DENIED_AFTER = /^ (?:if|unless|when|only|in case|in the event|from)\b/i;
/** The title ends, or goes on with punctuation or a reason: not "the postponed bridge repairs". */
const END_OR_REASON =
  /^\s*(?:$|[^\sa-z]|(?:due|because|owing|for|by|per|to|until|till|no|this|today|tonight|indefinitely)\b)/i;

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
