import * as fc from "fast-check";

import { MAX_CHUNK_LENGTH, speechChunks } from "./speech";

test("gives the title, then a sentence at a time, never splitting an abbreviation", () => {
  const first = "Dr. Lee of St. Mary spoke at 7 p.m. Monday on the $3.5 million plan.";
  expect(speechChunks("Plan", `${first} It passed! “Good,” she said.`)).toEqual([
    "Plan",
    first,
    "It passed!",
    "“Good,” she said.",
  ]);
});

test("leaves out bare addresses", () => {
  expect(speechChunks("Plan", "https://city.test/a\nSee www.city.test today.")).toEqual([
    "Plan",
    "See today.",
  ]);
});

test("leaves out the mark that ends a summary", () => {
  expect(speechChunks("Plan", "It passed. […]")).toEqual(["Plan", "It passed."]);
});

test("never cuts an emoji in half", () => {
  const prose = `a${"👍🏽".repeat(2000)}`;
  const chunks = speechChunks("Plan", prose).slice(1);
  expect(chunks.join("")).toBe(prose);
  for (const chunk of chunks) expect(chunk).toMatch(/^a?(?:👍🏽)+$/u);
});

test("loses no words and keeps within the engine's limit, with or without punctuation", () => {
  const words = fc.array(
    fc.constantFrom("road", "Mayor", "St.", "ends.", "Why?", "$3.5", "“Yes.”", "a😀"),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(words, fc.integer({ min: 1, max: 400 }), (some, times) => {
      const prose = Array(times).fill(some.join(" ")).join(" ");
      const chunks = speechChunks("Plan", prose);
      expect(chunks.join(" ")).toBe(`Plan ${prose}`);
      expect(chunks.every(({ length }) => length > 0 && length <= MAX_CHUNK_LENGTH)).toBe(true);
    }),
    { seed: 1 },
  );
});
