import { fold, matchesAll, queryWords } from "./search";

test.each([
  ["CAFE", true],
  ["o'brien's", true],
  ["reop caf", true],
  ["obriens", true],
  ["brien", true],
  ["reopens?", true],
  ["“café”", true],
  ["opens", false],
  ["cafe closes", false],
  ["c.*e", false],
])("%s matching is %s", (query, matches) => {
  expect(matchesAll(fold("O’Brien’s Café reopens"), queryWords(query))).toBe(matches);
});
