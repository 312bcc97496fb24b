import { fold } from "./search";
import { hasTerm, termsOf } from "./terms";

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
  const text = fold("O’Brien’s Café reopens");
  expect(termsOf(query).every((term) => hasTerm(text, term))).toBe(matches);
});
