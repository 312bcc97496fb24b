import city from "@/test/city";

import { isInPaidCategory, isOpinion, sectionOf } from "./categories";

const newsroom = { ...city.newsroom, sponsoredCategories: ["Chamber’s Corner"] };
const filed = (categories: string[], path = "a") => ({
  categories,
  url: `https://city.test/${path}`,
});

test.each([
  [["Uncategorized"], undefined],
  [["Featured", "News", "Schools", "Sports"], "Schools"],
  [["Top Stories", "Lead Story 2", "Editor’s Picks", "Home", "2027", "", "Local"], "Local"],
  [["Homepage Sports", "Showcase", "Front Page Left", "Home & Garden"], "Home & Garden"],
  [["Features"], "Features"],
  [["Today's Business News"], "Today's Business News"],
  [["region|US", "#topstory", "news/local", "Arts/Culture"], "Arts/Culture"],
  [["What the council said about the bridge on Monday", "eSports"], "eSports"],
  [["Sponsored", "Chamber's Corner", "elections"], "Elections"],
  [["elections", "opinion"], "Opinion"],
  [["Courts", "Supreme Court opinions"], "Courts"],
])("the section of %j is %s", (categories, section) => {
  expect(sectionOf(filed(categories), newsroom)).toBe(section);
});

test.each([
  ["millbrook/opinion/our_views/article_1.html", "Opinion"],
  ["letters_to_the_editor/article_1.html", "Letters to the editor"],
  ["courts/opinion/?from=/opinion/a", "Courts"],
])("the section at %s is %s", (path, section) => {
  expect(sectionOf(filed(["Courts"], path), newsroom)).toBe(section);
});

test.each(["Op-Ed", "Guest Columns", "Letters to the Editor", "Opinion & Analysis", "EDITORIALS"])(
  "%s is opinion",
  (section) => expect(isOpinion(section)).toBe(true),
);

test.each([
  ...["Sponsored", "Sponsored Content", "sponsored-post", "Partner Content", "PAID CONTENT"],
  ...["Advertorial", "Advertiser specials", "chamber's corner"],
])("a story under %s is paid", (category) => {
  expect(isInPaidCategory(filed(["News", category]), newsroom)).toBe(true);
});

test.each(["City-sponsored events", "Sponsored bills", "Paid leave", "Partners", "Chamber"])(
  "a story under %s is news",
  (category) => expect(isInPaidCategory(filed([category]), newsroom)).toBe(false),
);

test.each([
  ["story/sponsor-story/bank/2027/01/05/rates/1/", true],
  ["2027/sponsored/", false],
])("a story at %s is paid: %s", (path, isPaid) => {
  expect(isInPaidCategory(filed([], path), newsroom)).toBe(isPaid);
});
