import { articleOf, seenAndHeard } from "@/test/fixtures/stories";

const row = (cells: string[], tag = "td") =>
  `<tr>${cells.map((cell) => `<${tag}>${cell}</${tag}>`).join("")}</tr>`;
const table = (...rows: string[]) => `<table>${rows.join("")}</table>`;
const spokenLines = async (html: string) => (await articleOf(html)).body.prose.split("\n");

const answers = [
  row(["Taxes", "", "I would not raise them."]),
  row(["Roads", "<p>I would fix them all.</p><p>Soon</p>", "No"]),
];

describe("a table of sentences", () => {
  const names = ["", "Lee", "Cho"];

  test.each([
    ["header cells", row(names, "th")],
    ["a head of plain cells", `<thead>${row(names)}</thead>`],
    ["a first row of labels", row(names)],
  ])("with %s keeps every cell, and is spoken by row and column", async (_kind, header) => {
    const { body } = await articleOf(table(header, ...answers));
    expect(body.html.match(/<t[dh]>/g)).toHaveLength(9);
    expect(body.prose.split("\n")).toEqual([
      "Taxes. Cho: I would not raise them.",
      "Roads. Lee: I would fix them all. Soon. Cho: No.",
    ]);
    expect(body.aside).toBe("Lee\nCho");
  });

  test.each([
    [["Ann Lee, 54", "Bo Park, 61"], "Bo Park, 61: I would not raise them."],
    [["Lee", "Park"], "Park: I would not raise them."],
    [["54", "61"], "54. 61."],
  ])("under the plain row %j opens with %s", async (first, line) => {
    const rows = [
      ["", "I would not raise them."],
      ["I would fix them all.", ""],
    ];
    expect((await spokenLines(table(...[first, ...rows].map((cells) => row(cells)))))[0]).toBe(
      line,
    );
  });

  test.each([
    [row(["<b>Ward 1:</b>", "<b>Why?</b>"]), "Ward 1: Yes. Why? It is far too costly."],
    [`<thead>${row(["Ward 1", "Ward 2"])}</thead>`, "Ward 1: Yes. Ward 2: It is far too costly."],
  ])("takes its headings from %s", async (header, line) => {
    expect(await spokenLines(table(header, row(["Yes", "It is far too costly."])))).toEqual([line]);
  });

  test("with no header is spoken a row at a time, from its first", async () => {
    const html = table(
      row(["Jan. 4", "100 block of Old Mill Street", "Theft"]),
      row(["Jan. 5", "200 block of Old Mill Street", "A bike was stolen."]),
    );
    expect((await articleOf(html)).body.html).toContain("<table>");
    expect(await spokenLines(html)).toEqual([
      "Jan. 4. 100 block of Old Mill Street. Theft.",
      "Jan. 5. 200 block of Old Mill Street. A bike was stolen.",
    ]);
  });

  test("with its labels down the side has no column headings", async () => {
    const html = table("<tr><th>When<td>Soon", "<tr><th>Why<td>The old one fell down.");
    expect(await spokenLines(html)).toEqual(["When. Soon.", "Why. The old one fell down."]);
  });

  test("keeps an answer under its own heading past merged cells", async () => {
    const html = table(
      "<tr><th colspan=3>Voter guide",
      row(["Topic", "Lee", "Cho"], "th"),
      "<tr><td rowspan=2>Roads<td>I would fix them.<td>I would sell them.",
      "<tr><td>I would do it soon.<td>Never.",
      "<tr><td>Taxes<td colspan=2>Neither of them answered.",
    );
    expect(await spokenLines(html)).toEqual([
      "Voter guide.",
      "Topic: Roads. Lee: I would fix them. Cho: I would sell them.",
      "Lee: I would do it soon. Cho: Never.",
      "Topic: Taxes. Lee, Cho: Neither of them answered.",
    ]);
  });

  test("gives no heading to a note across a wide table", async () => {
    const html = table(row([..."ABCDE"], "th"), "<tr><td>Pool<td colspan=4>It is shut all week.");
    expect(await spokenLines(html)).toEqual(["A: Pool. It is shut all week."]);
  });

  test("counts a long answer with no stop as a sentence", async () => {
    const answer = "I would fix the roads first and then ask the state to pay for a new bridge";
    expect(await spokenLines(table(row(["Lee"], "th"), row([answer])))).toEqual([
      `Lee: ${answer}.`,
    ]);
  });
});

test.each([
  [table(row(["Ward", "Votes"], "th"), row(["One", "9"]))],
  [table(row(["Jan. 4, 7 p.m.", "Main St."]), row(["Jan. 5, 8 p.m.", "Elm St."]))],
  [table(row(["One", "9"]), row(["Two", "8"]), row(["Three", "It is still counting."]))],
  [`<figure class="wp-block-table">${table(row(["One"]), row(["Two"]))}</figure>`],
])("a table of data stays a table, and is searched but not spoken: %s", async (html) => {
  const { body } = await articleOf(html);
  expect(body.html).toContain("<table>");
  expect(body.prose).toBe("");
  expect(body.aside).toMatch(/One|Main St/);
});

test("a table that only holds other tables is flattened, and they are judged alone", async () => {
  const votes = table(row(["One", "9"]), row(["Two", "8"]));
  const html = table(row(["Results", votes]), row(["Next", "A recount"]));
  expect((await articleOf(html)).body.html.match(/<table>/g)).toHaveLength(1);
  expect((await seenAndHeard(html)).heard).toEqual(["Results", "Next", "A recount"]);
});

test.each([
  ["a pair of plain cells", row(["Name", "Lee"]), "Name. Lee."],
  [
    "paragraphs in header cells",
    row([`${"Go on. ".repeat(30)}Go.`, "Now"], "th"),
    `${"Go on. ".repeat(30)}Go. Now.`,
  ],
  [
    "a heading and a broken line",
    row(["<h3>Roads</h3>", "Fix the<br>worst"]),
    "Roads. Fix the worst.",
  ],
])("a first row of %s is spoken as any other", async (_kind, first, line) => {
  const { body } = await articleOf(table(first, row(["Why", "The old one fell down."])));
  expect(body.prose.split("\n")).toEqual([line, "Why. The old one fell down."]);
  expect(body.headings).toBeUndefined();
});

test("one row of data in a block that is not spoken stays a table", async () => {
  const html = `<div class="footnotes">${table(row(["One", "9"]))}</div>`;
  expect((await articleOf(html)).body.html).toContain("<table>");
});
