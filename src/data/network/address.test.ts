import { addressKey, safeAddress } from "./address";

test.each([
  "https://city.test/a\nSUMMARY:Other",
  "https://city.test/a\rb",
  "https://city.test/a\u2028b",
  "https://city.test/a\u0085b",
  "https://city.test/a\u2029b",
  "/a\nb",
  "mailto:desk@city.test\n?cc=other@city.test",
])("%j is no link", (address) => {
  expect(safeAddress(address, "https://city.test")).toBeUndefined();
});

test("line breaks around a link are only layout", () => {
  expect(safeAddress("\n  https://city.test/a\r\n")).toBe("https://city.test/a");
});

test.each([
  ["https://city.test/a?fbclid=1&gclid=1&mc_cid=1&mc_eid=1&cmpid=1&ref=rss", true],
  ["https://city.test/a?ref=1042", false],
  ["http://www.city.test/a", true],
  ["https://city.test/a/?utm_source=rss&utm_medium=rss#top", true],
  ["https://city.test/a/?p=2", false],
  ["https://city.test/a/b", false],
])("%s is the page https://city.test/a/: %s", (address, isSame) => {
  expect(addressKey(address) === addressKey("https://city.test/a/")).toBe(isSame);
});
