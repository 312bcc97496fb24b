import { act, renderHook } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { useFollowVoice } from "./useFollowVoice";

// Rows of two equal sentences and 200 points, in a list that shows 400.
const passages = [1, 3, 5, 7, 9, 11].map((start) => ({ start, sentences: ["One.", "Two."] }));

async function follow() {
  const offsets: number[] = [];
  const list = {
    current: {
      getLayout: (row: number) => ({ y: row * 200, height: 200 }),
      getFirstItemOffset: () => 0,
      getWindowSize: () => ({ height: 400 }),
      scrollToOffset: ({ offset }) => offsets.push(offset),
    },
  };
  const hook = renderHook((sentence: number) => useFollowVoice(list, passages, sentence), {
    initialProps: 0,
  });
  await act(async () => undefined);
  const speak = async (sentence: number) => {
    hook.rerender(sentence);
    await act(async () => undefined);
  };
  return { offsets, speak, following: hook.result };
}

beforeEach(() => jest.useFakeTimers());

test("centres the sentence, near or far", async () => {
  const { offsets, speak } = await follow();
  await speak(4);
  await speak(11);
  expect(offsets).toEqual([150, 850]);
});

test("scrolling by hand stops it for five idle seconds, or until a tap", async () => {
  const { offsets, speak, following } = await follow();
  await act(async () => following.current.pause());
  await speak(4);
  await act(async () => jest.advanceTimersByTime(4999));
  expect(offsets).toEqual([]);
  await act(async () => jest.advanceTimersByTime(1));
  expect(offsets).toEqual([150]);
  await act(async () => following.current.pause());
  await act(async () => following.current.resume());
  expect(offsets).toEqual([150, 150]);
});

test("nothing moves with a screen reader on", async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  const { offsets, speak } = await follow();
  await speak(4);
  expect(offsets).toEqual([]);
});
