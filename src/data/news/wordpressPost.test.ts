import type { Entry } from "./entry";
import { entryOfPost, postSchema } from "./wordpressPost";

const LINK = "https://city.test/a/";
const entryOf = (fields: object): Entry =>
  entryOfPost(
    postSchema.parse({ id: 1, link: LINK, content: { rendered: "" }, meta: [], ...fields }),
    LINK,
    {},
  );

describe("the byline is the first that is there", () => {
  const _newspack_byline =
    "By [Author id=4]City Desk[/Author] with [Author id=12]Arts Desk[/Author]";
  const uploader = { _embedded: { author: [{ name: "Uploader" }] } };
  const yoast = { ...uploader, yoast_head_json: { author: "Guest Desk" } };
  const coAuthors = {
    ...yoast,
    authors: [{ display_name: "Parks &amp; Rec" }, { display_name: "B" }],
  };

  test.each([
    [
      { ...coAuthors, meta: { _newspack_byline, _newspack_byline_active: true } },
      "City Desk with Arts Desk",
    ],
    [
      { ...coAuthors, meta: { _newspack_byline, _newspack_byline_active: false } },
      "Parks & Rec and B",
    ],
    [{ ...yoast, authors: [] }, "Guest Desk"],
    [uploader, "Uploader"],
    [{ _embedded: { author: [{ code: "rest_user_cannot_view" }] } }, undefined],
  ])("%#: %j gives %s", (fields, author) => {
    expect(entryOf(fields).author).toBe(author);
  });
});

describe("the lead picture", () => {
  const copy = (width: number, height: number): object => ({
    width,
    height,
    source_url: `/${width}x${height}.jpg`,
  });
  const withPicture = (whole: object, sizes: unknown): Entry =>
    entryOf({
      _embedded: {
        "wp:featuredmedia": [
          {
            ...whole,
            alt_text: "A dam",
            caption: { rendered: "<p>The dam.</p>" },
            media_details: { ...whole, sizes },
          },
        ],
      },
    });

  test("is the smallest uncropped copy that covers a phone, with a thumbnail, caption and alt text", () => {
    const sizes = {
      a: copy(150, 150),
      b: copy(300, 125),
      c: copy(400, 300),
      d: copy(720, 720),
      e: copy(768, 320),
      f: copy(1200, 500),
    };
    expect(withPicture(copy(2400, 1000), sizes)).toMatchObject({
      images: ["https://city.test/768x320.jpg"],
      thumbnail: "https://city.test/400x300.jpg",
      imageCaptionHtml: "<p>The dam.</p>",
      imageAlt: "A dam",
    });
  });

  test("is the original when that is small and has no copies", () => {
    const { images, thumbnail } = withPicture(copy(500, 300), []);
    expect([images, thumbnail]).toEqual([["https://city.test/500x300.jpg"], undefined]);
  });
});

test("a subtitle is plain text", () => {
  expect(entryOf({ meta: { newspack_post_subtitle: "<em>Now</em> &amp; then" } }).subtitle).toBe(
    "Now & then",
  );
});

describe("Newspack's settings for the lead picture", () => {
  const picture = { source_url: "/a.jpg", caption: { rendered: "The library's." } };
  const withMeta = (meta: object): Entry =>
    entryOf({ meta, _embedded: { "wp:featuredmedia": [picture] } });

  test.each([
    [true, "The story's.", "The story's."],
    [false, "The story's.", "The library's."],
    [true, " ", "The library's."],
  ])(
    "with its own caption enabled: %s, and written as %j, give %j",
    (enabled, caption, expected) => {
      const meta = {
        newspack_post_featured_image_caption_enabled: enabled,
        newspack_post_featured_image_caption: caption,
      };
      expect(withMeta(meta).imageCaptionHtml).toBe(expected);
    },
  );

  test("can hide it", () => {
    expect(withMeta({ newspack_featured_image_position: "hidden" }).images).toEqual([]);
    expect(withMeta({ newspack_featured_image_position: "behind" }).images).toHaveLength(1);
  });
});

test.each([
  [false, undefined],
  [true, "City Desk"],
])(
  "an advertisement names its own sponsor, and with show_authors %s has the byline %s",
  (show_authors, author) => {
    const newspack_byline_sponsors = { show_authors, sponsors: [{ name: "Mill &amp; Co" }] };
    const entry = entryOf({ newspack_byline_sponsors, authors: [{ display_name: "City Desk" }] });
    expect([entry.author, entry.sponsors]).toEqual([author, ["Mill & Co"]]);
  },
);

test("a post in a section that a fund underwrites names the fund, and is not paid for", () => {
  const post = postSchema.parse({ id: 1, link: LINK, content: { rendered: "" }, categories: [7] });
  const fund = { name: "Schools Fund", categories: [7], tags: [], underwrites: true };
  const { sponsors, underwriters } = entryOfPost(post, LINK, { sponsors: [fund] });
  expect([sponsors, underwriters]).toEqual([undefined, ["Schools Fund"]]);
});
