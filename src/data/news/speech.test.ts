import * as fc from "fast-check";

import { MAX_CHUNK_LENGTH, speechChunks } from "./speech";

const spoken = (prose: string) => speechChunks("Plan", prose).slice(1);

test("gives the title, then a sentence at a time", () => {
  expect(speechChunks("Plan 🎉", "It’s Lee’s. It passed! “Good.” She said no. 40 came.")).toEqual([
    "Plan",
    "It’s Lee’s.",
    "It passed!",
    "“Good.”",
    "She said no.",
    "40 came.",
  ]);
});

test.each([
  "Dr. Lee of St. Mary spoke at 7 p.m. Monday on the $3.5 million plan.",
  "They thanked ex-Gov. Baker and then-Rep. Cho.",
  "One member objected—Dr. Lee.",
  "It runs from Comm. Ave. West to Rt. 9 and Mystic Pkwy. North.",
  "Ann B. Lee (Ph.D. Tufts) of the U.S. Army met GOV. CHO.",
  "“Why now?” Lee asked.",
  "It was... Tuesday.",
  "2. Close the road.",
  "It is open and/or free, with Node.js/React classes at $3.50/hour; ask desk@city.test.",
])("says in one breath: %s", (sentence) => expect(spoken(sentence)).toEqual([sentence]));

test.each([
  ["See https://www.city.test:8443/a?b=1&c=2, then call.", "See city.test, then call."],
  ["Go to bit.ly/3xYz.", "Go to bit.ly."],
  ["Tickets (www.hall.test/buy) cost $5.", "Tickets (hall.test) cost $5."],
  ["Open http://localhost/admin first.", "Open localhost first."],
  ["Info:http://hall.test/a", "Info:hall.test"],
  ["Snow! pic.twitter.com/Ab1", "Snow!"],
  ["Read 2027-plan_v2.pdf first.", "Read PDF first."],
  ["Well done 👩🏽‍🚒🇺🇸❤️. Next☀️up: 1️⃣", "Well done.|Next up: 1"],
  ["It passed. […]\n* * *\n🎉", "It passed."],
])("says %s plainly", (written, said) => expect(spoken(written)).toEqual(said.split("|")));

test.each([
  ["Pool opens", "Pool opens.\nAt noon.", ["At noon."]],
  ["Pool opens", "Pool opens at noon.", ["Pool opens at noon."]],
  ["It opens. The pool…", "It opens.\nThe pool is warm.", ["is warm."]],
])("says the title %s once", (title, prose, rest) => {
  expect(speechChunks(title, prose)).toEqual([title, ...rest]);
});

test("never cuts a character in half", () => {
  const prose = `a${"𠮷".repeat(2000)}`;
  expect(spoken(prose).join("")).toBe(prose);
  for (const chunk of spoken(prose)) expect(chunk).toMatch(/^a?𠮷+$/u);
});

test("loses no words and keeps within the engine's limit, with or without punctuation", () => {
  const words = fc.array(
    fc.constantFrom("road", "Mayor", "St.", "ends.", "Why?", "$3.5", "“Yes.”"),
    {
      minLength: 1,
    },
  );
  fc.assert(
    fc.property(words, fc.integer({ min: 1, max: 400 }), (some, times) => {
      const prose = Array(times).fill(some.join(" ")).join(" ");
      const chunks = spoken(prose);
      expect(chunks.join(" ")).toBe(prose);
      expect(chunks.every(({ length }) => length > 0 && length <= MAX_CHUNK_LENGTH)).toBe(true);
    }),
    { seed: 1 },
  );
});
