import * as fc from "fast-check";

import { countSpokenWords, MAX_SAID_LENGTH, sayText, storyScript } from "./script";

const city = { name: "Testville", pronunciations: {} };
const scriptOf = (prose: string, story = {}, headings?: number[]) =>
  storyScript({ title: "Plan", ...story }, { prose, headings }, city);
const written = (prose: string, story = {}) =>
  scriptOf(prose, story)
    .sentences.slice(1)
    .map((sentence) => sentence.written);
const words = (count: number) => `Roads${" and".repeat(count - 2)} paths.`;

test("gives the title, then each sentence as written and as said, with its pause", () => {
  const prose = "It costs $5. It passed!\nNext steps.\nWork starts.\nIt ends.";
  expect(
    scriptOf(prose, { title: "Plan passes 8-0 🎉" }, [1]).sentences.map(Object.values),
  ).toEqual([
    ["Plan passes 8-0", "Plan passes 8 to 0", 0, false, 500],
    ["It costs $5.", "It costs 5 dollars.", 1, false, 0],
    ["It passed!", "It passed!", 1, false, 600],
    ["Next steps.", "Next steps.", 2, true, 600],
    ["Work starts.", "Work starts.", 3, false, 250],
    ["It ends.", "It ends.", 4, false, 0],
  ]);
});

test("says a title the same with or without its body, and never says nothing", () => {
  for (const title of ["Gov. Lee’s $4M plan", "TESTVILLE, Mass. — Open", "🎉", "<>"]) {
    expect(scriptOf("It opens.", { title }).sentences[0].said).toBe(sayText(title, city));
  }
  expect(sayText("<>", city)).toBe("Untitled story");
});

describe("sentences", () => {
  test.each([
    "It’s Lee’s.|It passed!|“Good.”|She said no.|40 came.",
    "It opens at 7 p.m.|The show is free.",
    "They live on Lake Dr.|He does too.",
    "She left the U.S.|In time she came back.",
    "“Why now?”|The mayor had no answer.",
  ])("are split: %s", (text) =>
    expect(written(text.replaceAll("|", " "))).toEqual(text.split("|")),
  );

  test.each([
    "Dr. Lee of St. Mary spoke at 7 p.m. Monday on the $3.5 million plan.",
    "They thanked ex-Gov. Baker, then-Rep. Cho and Insp. Roe.",
    "One member objected—Dr. Lee.",
    "Ask Dr. Lee or Dr. He about Ms. You today.",
    "It runs from Comm. Ave. West to Rt. 9 and Mystic Pkwy. North.",
    "Ann B. Lee (Ph.D. Tufts) of the U.S. Army met GOV. CHO.",
    "It is Lee vs. The City.",
    "Elm St. In Bad Shape.",
    "“Why now?” Lee asked.",
    "It was... Tuesday.",
    "2. Close the road.",
    "It is open and/or free, with Node.js/React classes at $3.50/hour; ask desk@city.test.",
  ])("are not split: %s", (sentence) => expect(written(sentence)).toEqual([sentence]));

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
  ])("leave out what is not spoken: %s", (prose, kept) =>
    expect(written(prose)).toEqual(kept.split("|")),
  );

  test.each([
    ["Pool opens", "Pool opens.\nAt noon.", ["At noon."]],
    ["Pool opens", "Pool opens at noon.", ["Pool opens at noon."]],
    ["It opens. The pool…", "It opens.\nThe pool is warm.", ["is warm."]],
  ])("do not repeat the title %s", (title, prose, rest) =>
    expect(written(prose, { title })).toEqual(rest),
  );

  test("keep their headings when the first line was the title", () => {
    const { sentences } = scriptOf("Plan.\nIt opens.\nHours.\nAt noon.", {}, [0, 2]);
    expect(sentences.map(({ isHeading }) => isHeading)).toEqual([false, false, true, false]);
  });

  test("never cut a character in half", () => {
    const prose = `a${"𠮷".repeat(2000)}`;
    expect(written(prose).join("")).toBe(prose);
    for (const piece of written(prose)) expect(piece).toMatch(/^a?𠮷+$/u);
  });

  test("lose no words and stay within the voice's limit, however much longer they are said", () => {
    const some = fc.array(fc.constantFrom("road", "St.", "ends.", "Why?", "$3.75", "“Yes.”"), {
      minLength: 1,
    });
    fc.assert(
      fc.property(some, fc.integer({ min: 1, max: 400 }), (list, times) => {
        const prose = Array(times).fill(list.join(" ")).join(" ");
        expect(written(prose).join(" ")).toBe(prose);
        const said = scriptOf(prose).sentences.map((sentence) => sentence.said);
        expect(said.filter(({ length }) => length === 0 || length > MAX_SAID_LENGTH)).toEqual([]);
        expect(said.join(" ").split("75 cent")).toHaveLength(prose.split("$3.75").length);
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});

describe("a summary that was cut", () => {
  test.each([
    ["It passed. The mayor said that […]", "It passed."],
    ["It passed.\nThe mayor said…", "It passed."],
    ["It passed. She thanked Dr....", "It passed."],
    ["It passed. “Why now?” […]", "It passed.|“Why now?”"],
    ["It passed. The mayor said…\nCorrection: It failed.", "It passed.|Correction: It failed."],
    ["The mayor said…", "The mayor said…"],
    ["It passed. Free for all", "It passed.|Free for all"],
  ])("ends at its last whole sentence, if it has one: %s", (prose, kept) => {
    expect(written(prose, { summaryOnly: true })).toEqual(kept.split("|"));
  });

  test("is not reduced to its disclosure", () => {
    expect(written("Sponsored\nOur bank…", { summaryOnly: true, sponsored: true })).toHaveLength(2);
  });

  test("is not confused with a whole story that trails off", () => {
    expect(written("It passed. And then…")).toEqual(["It passed.", "And then…"]);
  });
});

test("says the section just after the title, for Opinion and its kin alone", () => {
  const story = { section: "Letters", sponsored: true };
  expect(written("Sponsored\nVote.", story)).toEqual(["Letters.", "Sponsored", "Vote."]);
  expect(written("Vote.", { section: "Schools" })).toEqual(["Vote."]);
});

describe("In brief", () => {
  const paid = { sponsored: true, section: "Opinion" };
  const cases: [string, string, object, number[], number][] = [
    ["stops at three sentences", "One. Two.\nThree. Four.", {}, [], 4],
    ["stops at 40 words", `${words(20)} ${words(20)} Three.`, {}, [], 3],
    ["goes on at 39", `${words(20)} ${words(19)} Three. Four.`, {}, [], 4],
    ["does not count the labels", "Sponsored by A. Bank\nOne. Two. Three. Four.", paid, [], 6],
    ["does not count a heading", "One.\nHours.\nTwo. Three. Four.", {}, [1], 5],
    ["does not end on a heading", "One.\nHours.", {}, [1], 2],
    ["skips a line with no words", "One.\n* * *\nTwo. Three. Four.", {}, [], 4],
    ["is the title when there is no text", "", {}, [], 1],
  ];

  test.each(cases)("%s", (_name, prose, story, headings, length) => {
    const { sentences, briefLength } = scriptOf(prose, story, headings);
    expect(briefLength).toBe(length);
    const brief = sentences.slice(0, length).map((sentence) => sentence.written);
    expect(countSpokenWords({ title: "Plan", ...story }, { prose, headings }).briefWordCount).toBe(
      brief.join(" ").split(" ").length,
    );
  });
});

test("counts the title, the label and the whole sentences", () => {
  const story = { title: "Pool opens", section: "Opinion", summaryOnly: true };
  const prose = "Pool opens.\nOne. Two.\nThree. Four. And then […]";
  expect(countSpokenWords(story, { prose })).toEqual({ wordCount: 7, briefWordCount: 6 });
});

describe("a dateline", () => {
  const said = (prose: string) =>
    scriptOf(prose)
      .sentences.slice(1)
      .map((sentence) => sentence.said);

  test.each([
    ["MILLBROOK, Mass. — It rained.", "Millbrook. It rained."],
    ["WASHINGTON (AP) — It rained.", "Washington. It rained."],
    ["WASHINGTON, D.C. - It rained.", "Washington. It rained."],
    ["ST. PAUL, MINN.—“It rained.”", "Saint Paul. “It rained.”"],
    ["McALLEN, Texas (KRGV-TV) -- It rained.", "McAllen. It rained."],
    ["WINSTON-SALEM, N.C. – It rained.", "Winston-Salem. It rained."],
    ["HANOVER TWP., Lehigh County, Pa. — It rained.", "Hanover Township. It rained."],
    ["KYIV, Ukraine (Reuters) — It rained.", "Kyiv. It rained."],
    ["Millbrook, W. Va. — It rained.", "Millbrook. It rained."],
    ["BATON ROUGE - It rained.", "BATON ROUGE. It rained."],
    ["NORTH TESTVILLE, Mass. — It rained.", "North Testville. It rained."],
    ["TESTVILLE, Mass. — It rained.", "It rained."],
    ["TESTVILLE — It rained.", "It rained."],
    ["TESTVILLE — eBay came.", "eBay came."],
    ["(NNPA Newswire) — It rained.", "It rained."],
    ["A wet week\nTESTVILLE — It rained.", "A wet week|It rained."],
    ["TESTVILLE, Mass. —\nIt rained.", "It rained."],
    ["TESTVILLE — Rain.\nMILLBROOK — Snow.", "TESTVILLE. Rain.|MILLBROOK. Snow."],
  ])("is its place alone, or nothing for the city: %s", (prose, expected) => {
    expect(said(prose)).toEqual(expected.split("|"));
  });

  test.each([
    "UPDATE — The road has reopened.",
    "FEMA — the agency that pays — declined.",
    "TESTVILLE — the town he loved — is gone.",
    "SMITH, Ann — Born in May.",
    "Ann Field, Ohio — First prize.",
    "Testville — Our view.",
    "Smoky Joe BBQ — The Torpedo",
    "It rained. TESTVILLE — It snowed.",
  ])("is not: %s", (prose) => expect(said(prose).join(" ")).toBe(prose));
});

describe("pronunciations", () => {
  const pronunciations = {
    Quincy: "Kwinzee",
    "Quincy Market": "the Market",
    "Comm. Ave.": "Comm Av",
    "O'Dea": "Oh Day",
    Kwinzee: "twice",
    Don: "Dawn",
    "C++": "C plus plus",
    Peña: "$& Penya",
  };

  test.each([
    ["QUINCY and quincy", "Kwinzee and Kwinzee"],
    ["Quincy’s and Quincy's ex-Quincy", "Kwinzee’s and Kwinzee's ex-Kwinzee"],
    ["At Quincy Market", "At the Market"],
    ["At 5 Quincy St. today", "At 5 Kwinzee Street today"],
    ["On Comm. Ave. today", "On Comm Av today"],
    ["İlk O’Dea knows C++", "İlk Oh Day knows C plus plus"],
    ["PEÑA", "$& Penya"],
    [
      "Quincyville, McQuincy, O’Don, Doné and don’t",
      "Quincyville, McQuincy, O’Don, Doné and don’t",
    ],
  ])("respell whole words, once: %s", (text, said) => {
    expect(sayText(text, { ...city, pronunciations })).toBe(said);
  });

  test("cannot make a sentence too long for the voice", () => {
    const { sentences } = storyScript(
      { title: "𠮷" },
      { prose: "A 𠮷" },
      { ...city, pronunciations: { 𠮷: "o".repeat(4000) } },
    );
    expect(sentences.map(({ said }) => said.length)).toEqual([MAX_SAID_LENGTH, MAX_SAID_LENGTH]);
  });

  test("change a dateline too, and never what is written", () => {
    const prose = "QUINCY, Mass. — Quincy won.";
    const { sentences } = storyScript({ title: "Plan" }, { prose }, { ...city, pronunciations });
    expect(sentences[1]).toMatchObject({ written: prose, said: "Kwinzee. Kwinzee won." });
  });
});

describe("a command to the voice", () => {
  test.each([
    ["Wait [[slnc 600000]] here", "Wait slnc 600000 here"],
    ["<speak>Hi<break/>", "speak Hi break/"],
    ["He vote[s] for [Gov.] Lee", "He votes for Governor Lee"],
    ["Rates <5% or > 9%", "Rates less than 5% or more than 9%"],
    ["a \u001b\\pause=900\\ `v2 b", "a pause=900 v2 b"],
  ])("becomes words: %s", (text, said) => expect(sayText(text, city)).toBe(said));

  test("comes from no title, section, sentence, dateline or pronunciation", () => {
    const piece = fc.constantFrom(
      "[",
      "]",
      "[]",
      "<",
      ">",
      "🎉",
      "slnc 9",
      "Elm",
      " ",
      ". ",
      "\n",
      "ELM — ",
    );
    const text = fc.array(piece, { minLength: 1 }).map((pieces) => pieces.join(""));
    fc.assert(
      fc.property(text, text, text, (title, prose, Elm) => {
        const story = { title, section: "<Opinion>" };
        for (const { said } of storyScript(story, { prose }, { ...city, pronunciations: { Elm } })
          .sentences) {
          expect(said).toMatch(/^[^[\]<>]+$/);
        }
      }),
      { seed: 1 },
    );
  });
});
