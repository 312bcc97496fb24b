import fc from "fast-check";

import { story } from "@/test/fakes/records";

import { snippetOf } from "./snippet";
import { mergeHits, searchStories, searchTextOf } from "./storySearch";
import { stemmedQuery } from "./wordForms";
import { createWordIndex } from "./wordIndex";

function searchable(place, prose, changes = {}, aside = "") {
  const one = story(place, changes);
  return { story: one, text: searchTextOf(one, { html: "", prose, aside }) };
}

function indexOf(stories) {
  const index = createWordIndex();
  for (const one of stories) index.add(one, one.text.folded);
  return index;
}

const idsOf = (hits) => hits.map((hit) => hit.story.id);

describe.each([false, true])("with an index: %s", (isIndexed) => {
  function finds(query, prose) {
    const stories = [searchable(1, prose)];
    return searchStories(stories, query, isIndexed ? indexOf(stories) : undefined).length === 1;
  }

  test.each([
    ["library", "libraries"],
    ["bridge", "bridges"],
    ["tax", "taxes"],
    ["bus", "buses"],
    ["church", "churches"],
    ["class", "classes"],
    ["house", "houses"],
    ["movie", "movies"],
    ["hero", "heroes"],
    ["ad", "ads"],
    ["fee", "fees"],
    ["café", "cafes"],
    ["shelf", "shelves"],
    ["knife", "knives"],
    ["crisis", "crises"],
    ["gas", "gases"],
    ["councilwoman", "councilwomen"],
    ["child", "children"],
    ["person", "people"],
    ["drive-in", "drive-ins"],
  ])("%s and %s find each other", (singular, plural) => {
    expect([finds(singular, `Two ${plural}.`), finds(plural, `One ${singular}.`)]).toEqual([
      true,
      true,
    ]);
  });

  test.each([
    ["libraries", "The library’s roof", true],
    ["taxes", "A taxi, and then a tax", true],
    ["$3.5", "It cost $3.5 million", true],
    ["taxes", "A taxi", false],
    ["buses", "A business", false],
    ["news", "A new road", false],
    ["uses", "Write to us", false],
    ["loses", "Los Angeles", false],
    ["bus", "BU won", false],
    ["20s", "On Jan. 20", false],
    ["day", "daies", false],
    ["3.5", "3 of 5", false],
    ["?!", "Really?!", false],
  ])("%s in “%s”: %s", (query, prose, isFound) => {
    expect(finds(query, prose)).toBe(isFound);
  });
});

test("the index changes no result", () => {
  const pieces = ["tax", "es", "s", "y", "ies", "cit", "m", "an", "en", "3", "é", "я", "市"];
  const text = (maxLength) =>
    fc
      .array(fc.constantFrom(...pieces, " ", " ", "-", "’", "\n"), { maxLength, size: "max" })
      .map((parts) => parts.join(""));
  fc.assert(
    fc.property(fc.array(text(30), { minLength: 5 }), text(4), (texts, query) => {
      const stories = texts.map((prose, place) => searchable(place, prose));
      expect(idsOf(searchStories(stories, query, indexOf(stories)))).toEqual(
        idsOf(searchStories(stories, query)),
      );
    }),
    { seed: 16, numRuns: 300 },
  );
});

describe("order", () => {
  const stories = [
    searchable(1, "A new tax."),
    searchable(2, "It is new.", { title: "Taxes rise" }),
    searchable(3, "A new tax."),
    searchable(4, "", { title: "New tax" }),
  ];

  test("headlines that have every word come first, each part newest first", () => {
    expect(idsOf(searchStories(stories, "tax"))).toEqual(["2", "4", "1", "3"]);
    expect(idsOf(searchStories(stories, "new tax"))).toEqual(["4", "1", "2", "3"]);
  });

  test("the newsroom's hits merge in under the same rule, each story once", () => {
    const saved = searchStories(stories.slice(2), "tax");
    const fetched = searchStories(stories.slice(0, 3), "tax");
    expect(idsOf(mergeHits(saved, fetched))).toEqual(["2", "4", "1", "3"]);
  });

  test.each([
    ["2027-01-06T09:00:00", "Tax, saved"],
    ["2027-01-06T10:00:00", "Tax, fetched"],
    ["2027-01-06T11:00:00", "Tax, fetched"],
  ])("of a story saved as edited at 10:00, a copy from %s shows “%s”", (revision, title) => {
    const hit = (changes) => searchStories([searchable(1, "", changes)], "tax");
    const saved = hit({ title: "Tax, saved", revision: "2027-01-06T10:00:00 abc" });
    const [merged] = mergeHits(saved, hit({ title: "Tax, fetched", revision }));
    expect(merged.story.title).toBe(title);
  });
});

describe("the words around the match", () => {
  function shown(query, ...parts) {
    const [hit] = searchStories([searchable(1, ...parts)], query);
    return snippetOf(hit)
      ?.map(({ text, isMatch }) => (isMatch ? `*${text}*` : text))
      .join("");
  }

  test.each([
    [
      "bridge",
      "It opens in May.\nThe path crosses the river on a new bridge for cyclists.\nMore follows.",
      "…the river on a new *bridge* for cyclists.",
    ],
    ["bridge", "Seen from the (“Bridges”), at dawn", "Seen from the (“*Bridges*”), at dawn"],
    ["libraries", "A librarian left the library.", "…librarian left the *library*."],
    ["cafe brien", "O’Brien’s Café—at last", "*O’Brien’s* *Café*—at last"],
    ["3.5", "It cost $3.5 million", "It cost *$3.5* million"],
  ])("%s", (query, prose, snippet) => {
    expect(shown(query, prose)).toBe(snippet);
  });

  test("are not shown when the headline matches, and show the word that it lacks", () => {
    const prose = "The bridge is old, as all who cross it daily know, and will close.";
    expect(shown("bridges", prose, { title: "Bridge works" })).toBeUndefined();
    expect(shown("bridge close", prose, { title: "Bridge works" })).toBe(
      "…know, and will *close*.",
    );
  });

  test("come from a caption, the excerpt or the author when only that matches", () => {
    expect(shown("otter", "Text.", {}, "An otter dives")).toBe("An *otter* dives");
    expect(shown("otter", "Text.", { excerpt: "Otters return" })).toBe("*Otters* return");
    expect(shown("harbor", "Text.", { author: "Harbor Desk" })).toBe("*Harbor* Desk");
  });

  test("end between words, however long the paragraph", () => {
    expect(shown("otter", `otter ${"swims ".repeat(500)}`)).toMatch(/^\*otter\*( swims){9,20}…$/);
  });
});

test.each([
  ["Library hours", "librar hour"],
  ["taxes?", "tax?"],
  ["women", "wom"],
  ["people", "person"],
  ["Bridge", undefined],
  ["news", undefined],
  ["gas", undefined],
])("for the newsroom, the stems of %s are %s", (query, stems) => {
  expect(stemmedQuery(query)).toBe(stems);
});
