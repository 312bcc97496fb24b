import { plainLine } from "../text/plainText";
import { shorten } from "../text/text";

const BYLINE_LENGTH = 300;
const EMAIL = /^[<(]?[^@]+@[^@.]+\.[^@]+$/;

/** Feeds write "desk@example.org (City Desk)", "City Desk <desk@example.org>" or the address alone. */
function nameOf(author: string): string {
  const words = plainLine(author.replace(/<([^<>@]+@)/g, "($1")).split(" ");
  const kept = words.filter((word) => !EMAIL.test(word));
  const name = kept.join(" ");
  const bare = kept.length < words.length ? name.replace(/^\((.*)\)$/, "$1") : name;
  return bare.replace(/^by:? /i, "");
}

/** "A", "A and B" or "A, B and C", from names that may hold markup. */
export function joinAuthors(authors: string[]): string | undefined {
  const names = [...new Set(authors.map(nameOf))].filter(Boolean);
  const last = names.pop();
  return (
    last && shorten(names.length > 0 ? `${names.join(", ")} and ${last}` : last, BYLINE_LENGTH)
  );
}
