import city from "@/test/city";

import { createImageFilter, isIconOrTracker, pictureSource, thumbnailSource } from "./images";

const BASE = "https://city.test/story";
const filterImage = createImageFilter(city.newsroom, BASE);

test.each([
  ...["i0.wp.com", "paper.files.wordpress.com", "bloximages.newyork1.vip.townnews.com"],
  ...["storage.ghost.io", "substackcdn.com", "substack-post-media.s3.amazonaws.com"],
  ...["images.squarespace-cdn.com", "static1.squarespace.com", "static.wixstatic.com"],
  ...["www.gannett-cdn.com", "npr.brightspotcdn.com", "www.vmcdn.ca"],
  ...["alpha.creativecirclecdn.com", "wpcdn.us-midwest-1.vip.tn-cloud.net"],
])("loads a picture from %s, over HTTPS", (host) => {
  expect(filterImage(`http://${host}/a.jpg`)).toBe(`https://${host}/a.jpg`);
});

test.each(["other.s3.amazonaws.com", "notsubstackcdn.com", "vmcdn.ca.test", "d1.cloudfront.net"])(
  "turns away a picture from %s",
  (host) => expect(filterImage(`https://${host}/a.jpg`)).toBeUndefined(),
);

test.each([
  ["https://city.test/a.png", { width: "600", height: "1" }, true],
  ["https://city.test/a.png", { style: "border:0;width:1px!important" }, true],
  ["https://city.test/a.png", { height: "20" }, true],
  ["https://city.test/a.png", { width: "32px", height: "32" }, true],
  ["https://city.test/a.png", { width: "33", height: "32" }, false],
  ["https://city.test/a.png", { width: "100%", height: "30" }, false],
  ["https://city.test/a.png", { style: "border-width:0px;max-width:20px" }, false],
  ["https://assets.feedblitz.com/i/like.png", {}, true],
  ["https://rssfeeds.city.test/~/i/1/0/news", {}, true],
  ["https://city.test/spacer.gif", {}, true],
  ["https://stats.city.test/a", {}, true],
  ["https://city.test/npr-rss-pixel.png?story=1", {}, true],
  ["https://city.test/?republication-pixel=true", {}, true],
  ["https://city.test/wp-content/plugins/share/mail.png", {}, true],
  ["https://city.test/stats.google-pixel.png", {}, false],
])("%s with %j is an icon or tracker: %s", (address, attributes, expected) => {
  expect(isIconOrTracker(address, attributes)).toBe(expected);
});

test.each([
  [
    "https://city.test/content/images/2027/01/a.jpg",
    "https://city.test/content/images/size/w600/2027/01/a.jpg",
  ],
  [
    "https://images.squarespace-cdn.com/a.jpg?format=1500w",
    "https://images.squarespace-cdn.com/a.jpg?format=300w",
  ],
  [
    "https://www.gannett-cdn.com/presto/a.jpg",
    "https://www.gannett-cdn.com/presto/a.jpg?width=300",
  ],
  [
    "https://city.test/content/images/size/w2000/2027/01/a.jpg",
    "https://city.test/content/images/size/w600/2027/01/a.jpg",
  ],
  ["https://city.test/a.jpg?resize=300%2C200", undefined],
])("the thumbnail of %s is %s", (src, thumbnail) => {
  expect(thumbnailSource({ src }, BASE)).toBe(thumbnail);
});

test.each([
  [{ src: "/uploads/a-75x75.jpg" }, "/uploads/a.jpg"],
  [{ src: "/uploads/a-75x75.jpg", class: "headshot" }, "/uploads/a-75x75.jpg"],
  [{ src: "/files/a-75x75.jpg" }, "/files/a-75x75.jpg"],
  [{ src: "/uploads/a-250x250.jpg" }, "/uploads/a-250x250.jpg"],
  [{ src: "/uploads/a-160x90.jpg" }, "/uploads/a-160x90.jpg"],
  [{ src: "/s.jpg", srcset: "/s.jpg 336w, /l.jpg 2560w, /m.jpg 768w" }, "/m.jpg"],
  [{ src: "/l.jpg", srcset: "/l.jpg 2560w, /m.jpg 768w", width: "1200" }, "/l.jpg"],
])("the lead picture %j is shown from %s", (attributes, path) => {
  expect(pictureSource({ class: "wp-post-image", width: "75", ...attributes }, BASE)).toBe(
    `https://city.test${path}`,
  );
});
