// What each publishing platform wraps around a story, in made-up stories with its real markup.
import { articleOf, context, entryOf, seenAndHeard } from "@/test/fixtures/stories";

import { toArticle } from "../article";

const field = (name: string, type: string, value: string, label = "") =>
  `<div class="field field-name-${name} field-type-${type}">` +
  (label && `<div class="field-label">${label}&nbsp;</div>`) +
  `<div class="field-items"><div class="field-item even">${value}</div></div></div>`;

describe("Drupal", () => {
  test("a story with every field reads as its subtitle, picture, text and file", async () => {
    const html = [
      field("field-subhead", "text", "Vote was close"),
      field("field-by", "text", "Staff Report", "By"),
      field("field-byline-title", "text", " — desk@city.test"),
      field("field-date1", "datetime", "Sunday, January 3, 2027"),
      field(
        "field-image",
        "image",
        '<img src="/a.jpg" alt="Article Image Alt Text"><blockquote class="image-field-caption"><p>The hall</p></blockquote>',
      ),
      field("body", "text-with-summary", "<p>It passed.</p>", "Body:"),
      field("field-venue", "text", "Town hall", "Where:"),
      field(
        "field-upload",
        "file",
        '<img class="file-icon" src="/modules/file/icons/pdf.png"> <a href="/b.pdf">The budget</a>',
        "Upload a file:",
      ),
      field("field-section", "taxonomy-term-reference", '<a href="/news">News</a>', "Category:"),
    ].join("");
    expect(await seenAndHeard(html)).toEqual({
      shown: "Vote was close The hall It passed. Where: Town hall The budget",
      heard: ["Vote was close", "It passed.", "Where:", "Town hall"],
      excerpt: "It passed. Where: Town hall",
    });
    const { story, body } = await articleOf(html);
    expect(story.author).toBe("Staff Report");
    expect(body).toMatchObject({ headings: [0], imageCaption: "The hall", imageAlt: undefined });
    expect(body.html.match(/<img|<blockquote|class="subtitle"/g)).toEqual([
      'class="subtitle"',
      "<img",
    ]);
  });

  test("a poll's results are shown but not spoken", async () => {
    const html = '<p>Should it pass?</p><div class="poll" id="advpoll-7">57% (24 votes)</div>';
    expect((await articleOf(html)).body).toMatchObject({
      prose: "Should it pass?",
      aside: "57% (24 votes)",
    });
  });

  const opening = `The council ${"met and talked ".repeat(11)}about`;

  const bodyField = (html: string) => field("body", "text-with-summary", html);

  test.each([`<p>${opening} t</p>`, `<p>${opening}, <b>Millbr</b> </p>`])(
    "a summary loses the word that it was cut in: %#",
    async (html) => {
      const { story, body } = await articleOf(bodyField(html));
      const mended = `${opening}…`;
      expect(body.html).toContain(`<p>${mended}</p>`);
      expect([body.prose, story.excerpt, story.summaryOnly]).toEqual([mended, mended, true]);
    },
  );

  test.each([
    ["a whole story", bodyField(`<p>${opening} it</p><p>${opening} it</p>`)],
    ["a short line", bodyField("Council backs it")],
    ["a whole sentence", bodyField(`${opening} it.`)],
    ["another platform's teaser", `${opening} it`],
  ])("%s keeps its last word", async (_kind, html) => {
    expect((await articleOf(html)).body.prose).not.toContain("…");
  });
});

test.each([
  '<div><a href="https://rss.city.test/_/28/1"><img height="20" src="https://assets.feed.test/i/like.png"></a>&#160;</div>',
  '<img src="/print.png" width="32px" height="32px" alt="Print">',
  '<a href="https://www.facebook.com/sharer.php?u=x"><img src="/facebook.png"></a>',
  '<p>Share: <a href="https://twitter.com/intent/tweet?url=x">Tweet</a> | <a href="https://pinterest.com/pin/create/button/">Pin</a></p>',
  '<h3>Related Stories</h3><ul><li><a href="https://rss.city.test/~/2">Other</a></li></ul>',
  '<p><a class="twitter-timeline" href="https://twitter.com/city">Tweets by city</a></p>',
  '<p><a href="https://tv.test/7/">Permalink</a>| <a href="https://tv.test/7/#comments">Comments</a></p>',
  '<p><a href="/budget/#comments">3 Comments</a></p>',
  '<div><span>Categories<span>:</span></span> <a href="/category/a/">Business</a>, <a href="/category/b/">City</a></div>',
  `<p>Filed under: ${'<a href="/tag/a/">Roads</a>, '.repeat(20)}</p>`,
  '<span class="field field--name-title">Budget</span><span class="field field--name-created">Sun, 01/03/2027</span>',
  '<div class="sqs-block sqs-block-summary-v2"><p>Another story began like this.</p></div>',
])("furniture goes: %s", async (added) => {
  const { body } = await articleOf(`<p>Story.</p>${added}`);
  expect(body).toEqual({ html: "<p>Story.</p>", prose: "Story.", aside: "" });
});

test.each([
  '<p>Post it to <a href="https://www.facebook.com/sharer.php?u=x">Facebook</a>.</p>',
  '<p><a href="https://www.facebook.com/share/p/1/">The mayor’s post.</a></p>',
  '<p><a href="/plan/#comments">Comments</a></p>',
  '<p>Comments close at <a href="/budget/#comments">the Permalink</a>.</p>',
  "<p>Categories: pies, jams and quilts.</p>",
  '<p>Tags: <a href="https://county.test/dogs">buy one for your dog.</a></p>',
])("what only looks like furniture stays: %s", async (html) => {
  const text = html.replace(/<[^>]*>/g, "");
  expect(await seenAndHeard(html)).toMatchObject({ shown: text, heard: [text] });
});

test.each(['width="33" height="33"', 'width="300" height="20"', 'width="20%"'])(
  "a picture of %s is no icon",
  async (size) => {
    expect((await articleOf(`<img src="/a.png" ${size}>`)).body.html).toContain("<img");
  },
);

describe("a gate", () => {
  const gate = `<div class="newspack-content-gate__gate newspack-content-gate__inline-gate">
    <h2>Create a free account</h2>\n<p>Sign in to go on reading this and every story.</p></div>`;

  test("leaves a summary, and is not reported as lost words", async () => {
    const onProblem = jest.fn();
    const entry = entryOf(`<p>It passed.</p>${gate}`);
    const { story, body } = await toArticle(entry, { ...context, onProblem });
    expect([story.summaryOnly, body.html]).toEqual([true, "<p>It passed.</p>"]);
    expect(onProblem).not.toHaveBeenCalled();
  });

  test.each([
    ["What the vote means.", "What the vote means."],
    ["Create a free account Sign in to go on reading [&hellip;]", ""],
  ])("with no teaser has only an editor's excerpt for its text: %s", async (summaryHtml, prose) => {
    expect((await articleOf(gate, { summaryHtml })).body.prose).toBe(prose);
  });
});

describe("a chart that a script draws", () => {
  test.each([
    [
      '<div class="flourish-embed flourish-chart" data-src="visualisation/7?x"><script src="https://public.flourish.studio/embed.js"></script><noscript><img src="https://public.flourish.studio/7/thumbnail"></noscript></div>',
      "https://public.flourish.studio/visualisation/7?x",
    ],
    ['<div class="infogram-embed" data-id="a-7"></div>', "https://infogram.com/a-7"],
    ['<div data-src="https://charts.test/7/"></div>', "https://charts.test/7/"],
    ['<p data-pym-src="//charts.test/7/"></p>', "https://charts.test/7/"],
  ])("becomes one unspoken link: %s", async (html, address) => {
    const { body } = await articleOf(`<p>Story.</p>${html}`);
    expect(body.html.match(/href="[^"]*"/g)).toEqual([`href="${address}"`]);
    expect(body.prose).toBe("Story.");
  });

  test.each(["/big.jpg", "https://city.test/big.jpg", "slide-2", "javascript:x()"])(
    "is not a box whose data-src is %s",
    async (source) => {
      const { body } = await articleOf(`<div data-src="${source}">Story.</div>`);
      expect(body.html).toBe("<div>Story.</div>");
    },
  );
});
