import { articleOf } from "@/test/fixtures/stories";

const at = (file: string) => `https://city.test/${file}`;
const figure = (file: string, caption: string) =>
  `<figure><img src="/${file}"><figcaption>${caption}</figcaption></figure>`;
const lead = {
  images: [at("a.jpg")],
  imageCaptionHtml: "The mill &amp; pond (Staff photo)",
  imageAlt: "A mill",
};

/** The reader's pictures and words, in order. */
async function shown(html: string, more = {}) {
  const { body } = await articleOf(html, more);
  return body.html
    .replace(/<img src="https:\/\/city.test\/([^"]*)"[^>]*>/g, "|$1|")
    .replace(/<[^>]*>/g, "|")
    .split("|")
    .map((piece) => piece.trim())
    .filter(Boolean);
}

describe("the lead picture in the body", () => {
  test("gets the caption and description that its copy lacks", async () => {
    const html = '<p>One.</p><img src="/a-1024x683.jpg"><p>Two.</p>';
    const caption = "The mill &amp; pond (Staff photo)";
    expect(await shown(html, lead)).toEqual(["One.", "a-1024x683.jpg", caption, "Two."]);
    const { body } = await articleOf(html, lead);
    expect(body.html).toContain('alt="A mill"');
    expect(body.prose).toBe("One.\nTwo.");
  });

  test.each([
    ["The mill &amp; pond (Staff photo)", "The mill &amp; pond (Staff photo)"],
    ["The mill &amp; pond", "The mill &amp; pond (Staff photo)"],
    ["In May.", "In May. The mill &amp; pond (Staff photo)"],
  ])("captioned %s loses no words and repeats none", async (own, caption) => {
    expect(await shown(figure("a.jpg", own), lead)).toEqual(["a.jpg", caption]);
  });

  test.each([[{ images: [at("a.jpg")] }], [{}]])(
    "is shown once, where it has a caption: %j",
    async (more) => {
      const html = `<img src="/a-600x400.jpg"><p>One.</p>${figure("a.jpg", "The mill")}`;
      expect(await shown(html, more)).toEqual(["One.", "a.jpg", "The mill"]);
      expect((await articleOf(html, more)).body.imageCaption).toBe("The mill");
    },
  );

  test("gets no caption that the editor has typed under it", async () => {
    const caption = "The mill &amp; pond (Staff photo)";
    expect(await shown(`<img src="/a.jpg"><p>${caption}</p>`, lead)).toEqual(["a.jpg", caption]);
  });

  test("keeps the words of both its captions", async () => {
    const html = `${figure("a.jpg", "The mill")}<p>One.</p>${figure("a.jpg", "In May")}`;
    expect(await shown(html)).toEqual(["a.jpg", "The mill In May", "One."]);
    expect((await articleOf(html)).body.aside).toBe("The mill In May");
  });
});

test("a gallery shows each picture once, at its largest", async () => {
  const slides = ["b", "c"].map((name) => `<img src="/${name}.jpg" width="900">`).join("");
  const thumbnails = ["b", "c"].map((name) => `<img src="/${name}-90x90.jpg" width="90">`).join("");
  for (const html of [slides + thumbnails, thumbnails + slides]) {
    expect(await shown(html, lead)).toEqual(["b.jpg", "c.jpg"]);
  }
});

test("another picture may come again after more text, as a candidate's does", async () => {
  const html = '<img src="/b.jpg"><p>One.</p><img src="/b.jpg"><p>Two.</p>';
  expect(await shown(html, lead)).toEqual(["b.jpg", "One.", "b.jpg", "Two."]);
});
