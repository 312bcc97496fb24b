import { isSamePicture, showsPicture } from "./pictureIdentity";

const UPLOAD = "https://city.test/wp-content/uploads/2027/01/dam";
const SUBSTACK = "https%3A%2F%2Fmedia.test%2Fpublic%2Fimages%2Fdam_1456x816.png";

test.each([
  [`${UPLOAD}.jpg`, `${UPLOAD}-e1799000000123-300x200.jpg`],
  [`${UPLOAD}.jpg`, `${UPLOAD}-edited-1024x600.jpg`],
  [`${UPLOAD}.jpg`, `${UPLOAD}-edited-2-scaled.jpg`],
  [`${UPLOAD}-scaled.jpg`, `${UPLOAD}-rotated-1024x768.jpg.webp`],
  [`${UPLOAD}.jpg`, "http://cdn.test/site/wp-content/uploads/2027/01/dam.jpg"],
  ["https://city.test/files/dam.jpg", "https://i0.wp.com/city.test/files/dam.jpg?w=300&ssl=1"],
  ["https://a.test/images/dam.jpg", "https://a.test/images/size/w600/format/webp/dam.jpg"],
  ["http://a.test/1.image.jpg?resize=300%2C200", "https://a.test/1.image.jpg?resize=750%2C500"],
  [`https://a.test/fetch/w_1456/${SUBSTACK}`, `https://a.test/fetch/f_auto/${SUBSTACK}`],
  [`https://a.test/fetch/w_1/${SUBSTACK}`, "https://media.test/public/images/dam_1456x816.png"],
  ["https://a.test/files/dam.jpg", "https://a.test/files/styles/large/public/dam.jpg?itok=1"],
  ["https://a.test/media/1~mv2.jpg", "https://a.test/media/1~mv2.jpg/v1/fit/w_1000/file.png"],
  ["https://a.test/dam.jpg;w=120", "https://a.test/dam.jpg;w=960"],
])("%s is %s", (one, other) => {
  expect(isSamePicture(one, other)).toBe(true);
});

test.each([
  [`${UPLOAD}.jpg`, `${UPLOAD}-2.jpg`],
  [`${UPLOAD}-e1.jpg`, `${UPLOAD}-e2.jpg`],
  [`${UPLOAD}.jpg`, `${UPLOAD.replace("01", "02")}.jpg`],
  ["https://a.test/picture.php?id=1", "https://a.test/picture.php?id=2"],
])("%s is not %s", (one, other) => {
  expect(isSamePicture(one, other)).toBe(false);
});

test("finds a picture whose address is escaped in the HTML", () => {
  const html = '<img src="https://a.test/picture?id=1&amp;w=2" alt="">';
  expect(showsPicture(html, "https://a.test/picture?id=1&w=2")).toBe(true);
  expect(showsPicture(html, "https://a.test/picture?id=2&w=2")).toBe(false);
});
