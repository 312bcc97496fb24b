import { NOW, story } from "@/test/fakes/records";

import { DAY_MS, toIso } from "../time/days";
import { NO_MARKS, storyStatus, withMark } from "./storyMarks";

const arrived = (ageMs) => story(1, { arrivedAt: toIso(NOW), publishedAt: toIso(NOW - ageMs) });

test("New is for a story under a week old that came after the first load", () => {
  expect(storyStatus(arrived(7 * DAY_MS - 1), NO_MARKS, NOW)).toBe("new");
  expect(storyStatus(arrived(7 * DAY_MS), NO_MARKS, NOW)).toBe("unmarked");
  expect(storyStatus(story(1), NO_MARKS, NOW)).toBe("unmarked");
});

test("opening ends New, and Heard outranks it", () => {
  expect(storyStatus(arrived(0), { heard: [], opened: ["1"] }, NOW)).toBe("opened");
  expect(storyStatus(arrived(0), { heard: ["1"], opened: ["1"] }, NOW)).toBe("heard");
});

test("a story is marked once", () => {
  const marks = withMark(NO_MARKS, "heard", "1", [story(1)]);
  expect(marks).toEqual({ heard: ["1"], opened: [] });
  expect(withMark(marks, "heard", "1", [story(1)])).toBe(marks);
});

test("a story that is opened from Search before it arrives is not New when it does", () => {
  const opened = withMark(NO_MARKS, "opened", "1", [story(2)]);
  const marks = withMark(opened, "opened", "2", [story(2)]);
  expect(storyStatus(arrived(0), marks, NOW)).toBe("opened");
});

test("however many stories pass through, the marks are those of the saved ones and 20 more", () => {
  let marks = NO_MARKS;
  let saved = [];
  for (let place = 0; place < 500; place++) {
    saved = [...saved, story(place)].slice(-200);
    marks = withMark(withMark(marks, "opened", `${place}`, saved), "heard", `${place}`, saved);
  }
  const ids = Array.from({ length: 220 }, (_, place) => `${280 + place}`);
  expect(marks).toEqual({ heard: ids, opened: ids });
});
