import { articleOf } from "@/test/fixtures/stories";

test.each([
  ["<p>MILLBROOK, Mass. — It passed.</p><p>Few came.</p>", "It passed. Few came."],
  ["<p>Nine voted</p><p>MILLBROOK - It passed.</p>", "Nine voted. It passed."],
  ["<figure><figcaption>The hall</figcaption></figure>It passed.", "It passed."],
  ["<p>Budget</p><h2>A close vote</h2><p>It passed.</p>", "It passed."],
  ["<p>Editor’s note: Part two.</p><p>CORRECTION: In May.</p><p>It passed.</p>", "It passed."],
  ["<p>Correction: It was in May.</p>", "Correction: It was in May."],
  ["<h2>Closed today</h2>", "Closed today."],
  ["It passed, but we [&hellip;]", "It passed, but we…"],
  ["It passed and &hellip; ", "It passed and…"],
])("the excerpt of %s", async (html, excerpt) => {
  const more = { subtitle: "Narrowly", summaryHtml: "By Ann Lee The hall" };
  expect((await articleOf(html, more)).story.excerpt).toBe(excerpt);
});

test("a long opening is cut between words", async () => {
  const { story } = await articleOf(
    `<p>MILLBROOK — It began.</p><p>${"Councillors ".repeat(40)}</p>`,
  );
  expect(story.excerpt).toBe(`It began. ${"Councillors ".repeat(15).trim()}…`);
});

test("a cut at a sentence's end needs no ellipsis", async () => {
  const first = `It ${"ran and ".repeat(24)}ran.`;
  expect((await articleOf(`${first} Afterwards it stopped.`)).story.excerpt).toBe(first);
});

test("a story that is only a picture and its caption has the newsroom's summary", async () => {
  const html = '<figure><img src="/a.jpg"><figcaption>The hall</figcaption></figure>';
  const { story, body } = await articleOf(html, { summaryHtml: "It passed." });
  expect([story.excerpt, body.aside]).toEqual(["It passed.", "The hall"]);
});
