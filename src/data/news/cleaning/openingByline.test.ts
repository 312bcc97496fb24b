import { articleOf, seenAndHeard } from "@/test/fixtures/stories";

const uploaded = { author: "Web Desk" };

test.each([
  ["<p><b>By Ann Lee</b><br><i>Contributing Writer</i></p>", "Ann Lee"],
  ["<p>BY ANN M. LEE</p><p>ann@city.test</p>", "Ann M. Lee"],
  ["<h5>By: Ann Lee and Bo de la Cruz</h5>", "Ann Lee and Bo de la Cruz"],
  ["<p>Story by Ann Lee | Staff writer</p>", "Ann Lee"],
  ["<p>By Ann Lee Jr.</p>", "Ann Lee Jr."],
  ["<p>By The Associated Press</p>", "The Associated Press"],
  ["<p>By Ann Lee<br>Capital News Service</p>", "Ann Lee, Capital News Service"],
])("%s becomes the byline, and leaves the text", async (opening, author) => {
  const { story, body } = await articleOf(`${opening}<p>It passed.</p>`, uploaded);
  expect(story).toMatchObject({ author, excerpt: "It passed." });
  expect(body).toEqual({ html: "<p>It passed.</p>", prose: "It passed.", aside: "" });
});

test("a byline is found after a subhead and a picture, which stay", async () => {
  const html = '<h2>A close vote</h2><p><img src="/a.jpg">By Ann Lee<br>It passed.</p>';
  const { story, body } = await articleOf(html);
  expect([story.author, body.prose]).toEqual(["Ann Lee", "A close vote.\nIt passed."]);
  expect(body.html).toContain("<img");
});

test("the newsroom's byline stays when it names that author among others", async () => {
  const { story } = await articleOf("<p>By ANN LEE</p>It passed.", {
    author: "Ann Lee and Bo Cho",
  });
  expect(story.author).toBe("Ann Lee and Bo Cho");
});

test.each([
  [
    "By Ann Lee Contributing Writer As the vote neared, it rained.",
    "As the vote neared, it rained.",
  ],
  ["By ANN LEE, Staff Writer It passed.", "It passed."],
  ["By Ann Lee MILLBROOK — It passed.", "MILLBROOK — It passed."],
  ["By ANN LEE Staff Writer MILLBROOK — It passed.", "MILLBROOK — It passed."],
  ["By Ann Lee ann@city.test The budget passed.", "The budget passed."],
  ["By ANN LEE The budget passed.", "The budget passed."],
])("a summary that ran its byline into the text has it unspoken: %s", async (text, prose) => {
  const { story, body } = await articleOf(text, uploaded);
  expect([story.author, body.prose, body.html]).toEqual(["Ann Lee", prose, text]);
});

test.each([
  ["By ANN M. LEE MILLBROOK — It passed.", "Ann M. Lee"],
  ["By Ann Marie Lee MILLBROOK — It passed.", "Ann Marie Lee"],
  ["By ANN LEE Millbrook news bureau MILLBROOK — It passed.", "Ann Lee, Millbrook news bureau"],
])("a dateline shows where the byline ends: %s", async (text, author) => {
  expect((await articleOf(text)).story).toMatchObject({ author, excerpt: "It passed." });
});

test.each([
  "<p>By Friday, the river had risen.</p>",
  "<p>By Memorial Day, the pool will open.</p>",
  "<p>By Election Day</p><p>Ballots are due.</p>",
  "<p>By Mayor Ann Lee’s count, it passed.</p>",
  "<p>By Ann Lee<br>standards, it was short.</p>",
  "<h2>By The Numbers</h2><p>Nine voted.</p>",
  "<h2>By Popular Demand</h2><p>It is back.</p>",
  "<p>By LSU Tigers standards, it was close.</p>",
  "<p>A poem follows.</p><p>By Ann Lee</p>",
  "<blockquote>By Ann Lee</blockquote>",
])("%s has no byline", async (html) => {
  expect((await articleOf(html, uploaded)).story.author).toBe("Web Desk");
  expect((await seenAndHeard(html)).heard.join(" ")).toContain("By ");
});

test.each(["The Editor Speaks", "Meet the new editor", "Town Hall", "From the Editor"])(
  "the line after a byline stays when it is the story's: %s",
  async (line) => {
    expect((await articleOf(`<p>By Ann Lee</p><p>${line}</p>`)).body.prose).toBe(line);
  },
);

test("a heading after a byline stays, though it ends like a job title", async () => {
  const { body } = await articleOf("<p>By Ann Lee</p><h2>A New Editor</h2>");
  expect(body.prose).toBe("A New Editor.");
});

test("a summary that stands in for the text gives its byline", async () => {
  const { story } = await articleOf("", { summaryHtml: "<p>By Ann Lee</p><p>It passed.</p>" });
  expect(story.author).toBe("Ann Lee");
});
