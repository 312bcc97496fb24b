import { story } from "@/test/fakes/records";

import { linkedStory } from "./storyLinks";

const SAVED = [
  story(0, { postId: "12" }),
  story(1),
  story(12, { url: "https://city.test/2027/bridge/" }),
  story(3, { id: "from-a-feed", postId: "4" }),
];

test.each([
  ["https://city.test/2027/bridge/", "12"],
  ["http://www.city.test/2027/bridge?utm_source=mail#comments", "12"],
  ["https://city.test/?p=12", "12"],
  ["https://city.test/?p=4", "from-a-feed"],
  ["https://city.test/index.php?post_type=post&p=4#more", "from-a-feed"],
  ["https://city.test/?step=4", undefined],
  ["https://city.test/?p=123", undefined],
  ["https://elsewhere.test/?p=12", undefined],
  ["https://city.test/2027/bridge/pictures/", undefined],
  ["mailto:desk@city.test", undefined],
])("%s leads to story %s", (address, id) => {
  expect(linkedStory(address, SAVED)?.id).toBe(id);
});
