import { articleOf, context, entryOf, seenAndHeard, sentencesHeard } from "@/test/fixtures/stories";

import { toArticles } from "./article";

const at = (file: string) => `https://city.test/${file}`;

describe("pictures", () => {
  test.each(["city.test", "img.city.test", "i1.wp.com", "a.files.wordpress.com", "cdn.test"])(
    "load over HTTPS from %s",
    async (host) => {
      const { story } = await articleOf(`<img src="http://${host}/a.jpg">`);
      expect(story.imageUrl).toBe(`https://${host}/a.jpg`);
    },
  );

  test.each(["other.test", "notcity.test", "city.test.other.test", "city.test@other.test"])(
    "are not loaded from %s",
    async (host) => {
      const address = `https://${host}/a.jpg`;
      const { story, body } = await articleOf(`<img src="${address}">`, { images: [address] });
      expect(story.imageUrl).toBeUndefined();
      expect(body.html).not.toContain("<img");
      const small = await articleOf("Text", { images: [at("a.jpg")], thumbnail: address });
      expect(small.story.thumbnailUrl).toBeUndefined();
    },
  );

  const described = {
    thumbnail: at("a-300x300.jpg"),
    imageCaptionHtml: "<p>The mill &amp; pond</p>",
    imageAlt: "A mill",
  };
  const figure = `<figure><img src="/b.jpg" alt="A barn" width="900" height="600"
    srcset="/b.jpg 900w, /b-240x160.jpg 240w,/w,270/b.jpg 270w, /b-150x150.jpg 150w">
    <figcaption>The barn</figcaption></figure><p>Photo by Ann Lee</p>
    <p>Text</p><figure><figcaption>Another</figcaption></figure>`;

  test("lead with the entry's caption, which is searched but not spoken", async () => {
    const { story, body } = await articleOf("Text", { images: [at("a.jpg")], ...described });
    expect(story).toMatchObject({ imageUrl: at("a.jpg"), thumbnailUrl: at("a-300x300.jpg") });
    expect(body).toEqual({
      html: "Text",
      prose: "Text",
      aside: "The mill & pond",
      imageCaption: "The mill & pond",
      imageAlt: "A mill",
    });
  });

  test.each([
    ["the entry has none", { images: [] }],
    ["the entry's is turned away", { images: ["https://other.test/a.jpg"], ...described }],
    ["it is the entry's at another size", { images: [at("b-1024x683.jpg")] }],
  ])("take their caption and thumbnail from the body's figure when %s", async (_when, more) => {
    const { story, body } = await articleOf(figure, more);
    expect(story.thumbnailUrl).toBe(at("w,270/b.jpg"));
    expect(body).toMatchObject({ imageCaption: "The barn Photo by Ann Lee", imageAlt: "A barn" });
  });

  test("never borrow another picture's caption", async () => {
    const { story, body } = await articleOf(figure, { images: [at("a.jpg")] });
    expect([story.thumbnailUrl, body.imageCaption, body.imageAlt].filter(Boolean)).toEqual([]);
  });
});

describe("what the newsroom keeps outside the body", () => {
  test.each([
    [[], "Sponsored"],
    [["A & B"], "Sponsored by A & B"],
    [["A", "B", "C"], "Sponsored by A, B and C"],
  ])("sponsors %j come first", async (sponsors, words) => {
    const more = { sponsors, subtitle: "<Fresh> daily" };
    const { shown, heard, excerpt } = await seenAndHeard("<p>Buy bread.</p>", more);
    expect(shown).toBe(`${words} <Fresh> daily Buy bread.`);
    expect(heard).toEqual([words, "<Fresh> daily", "Buy bread."]);
    expect(excerpt).toBe("Buy bread.");
    expect((await articleOf("Buy bread.", more)).story.sponsored).toBe(true);
  });

  test("the subtitle is a heading, and the body's are counted on from it", async () => {
    const html = "<h2>Votes<br>and views</h2><p>It passed<br>at last.</p><h3>Next</h3>";
    const { body } = await articleOf(html, { sponsors: [], subtitle: "Narrowly" });
    const lines = body.prose.split("\n");
    expect(body.headings?.map((line) => lines[line])).toEqual([
      "Narrowly",
      "Votes and views.",
      "Next.",
    ]);
  });

  test("categories give the section, and label a paid story that names no sponsor", async () => {
    const { story, body } = await articleOf("Vote.", { categories: ["Sponsored", "Elections"] });
    expect(story).toMatchObject({ section: "Elections", sponsored: true });
    expect(body.prose).toBe("Sponsored\nVote.");
  });

  test("an underwriter is named last, and the story is still news", async () => {
    const more = { underwriters: ["A & B", "C"], correctionsHtml: ["In May."] };
    const { shown, heard } = await seenAndHeard("<p>Schools close.</p>", more);
    const line = "This reporting is underwritten by A & B and C.";
    expect(heard).toEqual(["Schools close.", "Correction: In May.", line]);
    expect(shown).toBe(heard.join(" "));
    expect((await articleOf("Schools close.", more)).story.sponsored).toBeUndefined();
    expect((await articleOf("Schools close.", { underwriters: [] })).body.html).toBe(
      "Schools close.",
    );
  });

  test("corrections come last, labelled once", async () => {
    const correctionsHtml = ["<p>It was 5 to 4.</p><script>x</script>", "", "Correction: In May."];
    const { shown, heard } = await seenAndHeard("<p>It passed.</p>", { correctionsHtml });
    expect(heard).toEqual(["It passed.", "Correction: It was 5 to 4.", "Correction: In May."]);
    expect(shown).toBe(heard.join(" "));
  });
});

describe("a summary", () => {
  test.each([
    ["It passed.", { summaryOnly: true }, true],
    ["<p>It passed and [&hellip;]</p><p>© 2027 The Courier</p>", {}, true],
    [`${"It went on. ".repeat(80)}And […]`, {}, true],
    ["It passed and...", {}, true],
    ['It passed. <a href="/budget/">Read more</a>', {}, true],
    ['<img src="/a.jpg">', {}, true],
    ["It passed.", {}, undefined],
    ["<table><tr><td>9</td><td>8</td></tr></table>", {}, undefined],
    ['<p>It passed. <a href="/budget/">Read more</a></p><p>Then it failed.</p>', {}, undefined],
    [`${"It went on. ".repeat(80)}And on…`, {}, undefined],
  ])("is told from a whole story: %#", async (html, more, summaryOnly) => {
    expect((await articleOf(html, more)).story.summaryOnly).toBe(summaryOnly);
  });

  test.each(["", '<img src="/a.jpg">'])("is the text of a story with none: %j", async (html) => {
    expect(await seenAndHeard(html, { summaryHtml: "<p>It passed.</p>" })).toEqual({
      shown: "It passed.",
      heard: ["It passed."],
      excerpt: "It passed.",
    });
  });
});

describe("a story", () => {
  test.each([
    "The pool reopens on St. Anne’s day. Bring a towel.",
    `The pool ${"and the rink ".repeat(20)}reopen. Bring a towel.`,
  ])("with no title is titled from its opening words, spoken once", async (text) => {
    const { story, body } = await articleOf(`<p>${text}</p>`, { title: "" });
    const chunks = sentencesHeard({ story, body });
    expect(story.title).toMatch(/^The pool .{0,110}(?:day\.|…)$/);
    expect(chunks[0]).toBe(story.title);
    expect(chunks.join(" ").replace("…", "")).toBe(text);
    expect(story.wordCount).toBe(text.split(" ").length);
  });

  test("counts the words that are spoken, title included", async () => {
    const { story } = await articleOf("<p>It reopens.</p><figcaption>A pool</figcaption><p>Soon.");
    expect(story.wordCount).toBe(4);
  });

  test("that cannot be read is dropped alone", async () => {
    const onProblem = jest.fn();
    const entries = ["<div>".repeat(201), "x".repeat(500_001), "Fine"].map((html) => entryOf(html));
    const articles = await toArticles([entryOf("<p> </p>", { title: "" }), ...entries], {
      ...context,
      onProblem,
    });
    expect(articles.map(({ body }) => body.prose)).toEqual(["Fine"]);
    expect(onProblem).toHaveBeenCalledTimes(3);
  });

  test.each([
    ['One two<div class="house">a b c</div>', [[expect.stringMatching(/3 of the 5 .*"Budget"/)]]],
    ['One two<div class="house">a b<script>c d</script></div>', []],
    ["One<p>The post Budget appeared first on Courier.</p>", []],
  ])("is named when it lost over half its words: %s", async (html, calls) => {
    const onProblem = jest.fn();
    expect(await toArticles([entryOf(html)], { ...context, onProblem })).toHaveLength(1);
    expect(onProblem.mock.calls).toEqual(calls);
  });
});
