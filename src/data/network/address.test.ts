import { safeAddress } from "./address";

test.each([
  "https://city.test/a\nSUMMARY:Other",
  "https://city.test/a\rb",
  "https://city.test/a\u2028b",
  "https://city.test/a\u0085b",
  "/a\nb",
  "mailto:desk@city.test\n?cc=other@city.test",
])("%j is no link", (address) => {
  expect(safeAddress(address, "https://city.test")).toBeUndefined();
});

test("line breaks around a link are only layout", () => {
  expect(safeAddress("\n  https://city.test/a\r\n")).toBe("https://city.test/a");
});
