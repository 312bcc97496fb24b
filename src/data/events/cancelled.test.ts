import { isCancelled } from "./cancelled";

test.each([
  "CANCELLED: Book club",
  "Canceled - Book club",
  "**Postponed** Book club",
  "[cancelled] Book club",
  "Book club – CANCELED",
  "Book club (postponed)",
  "Book club has been cancelled.",
])("%s is called off", (title) => expect(isCancelled({ title })).toBe(true));

test.each([
  "Book club",
  "Cancel culture: a talk",
  "Hearing on the postponed bridge repairs",
  "Stamps, used and uncancelled",
  "The parade is NOT cancelled!",
])("%s is still on", (title) => expect(isCancelled({ title })).toBe(false));
