import { isCancelled } from "./cancelled";

test.each([
  "CANCELLED: Book club",
  "Canceled - Book club",
  "**Postponed** Book club",
  "[cancelled] Book club",
  "Book club – CANCELED",
  "Book club (postponed)",
  "Book club has been cancelled.",
  "Zoning Board - CANCELLED DUE TO SNOW",
  "ZONING BOARD CANCELLED DUE TO SNOW",
  "Zoning Board CANCELLED lack of quorum",
  "Zoning Board canceled because of the storm",
  "Zoning Board (Postponed to Jan 20)",
  "Zoning Board: postponed until further notice",
  "Zoning Board - Cancelled (no quorum)",
  "Zoning Board - Cancelled, new date to come",
  "Meeting Cancelled: Zoning Board",
  "Cancelled this month Book club",
  "Zoning Board (postponed from Jan 5) - cancelled",
])("%s is called off", (title) => expect(isCancelled({ title })).toBe(true));

test.each([
  "Book club",
  "Cancel culture: a talk",
  "Hearing on the postponed bridge repairs",
  "Stamps, used and uncancelled",
  "The parade is NOT cancelled!",
  "The parade isn’t cancelled due to snow",
  "Parade (CANCELLED if it rains)",
  "Parade (rain date if cancelled: Jan 9)",
  "Parade - may be postponed due to weather",
  "Zoning Board (POSTPONED from Jan 5)",
  "Postponed from Jan 5: Zoning Board",
  "Workshop: Cancelled Checks",
  "HEARING ON POSTPONED BRIDGE REPAIRS",
  "Why flights get cancelled: a talk",
])("%s is still on", (title) => expect(isCancelled({ title })).toBe(false));
