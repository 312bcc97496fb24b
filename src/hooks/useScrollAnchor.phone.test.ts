import { renderHook } from "@testing-library/react-native";

import { useScrollAnchor } from "./useScrollAnchor";

const HEADER = 200;
const CARD = 100;

/** A list of equal cards, scrolled to `offset`, which is then given `next` for its data. */
function scrollsAfter(offset, next, nextResetKey = "latest") {
  const list = {
    props: { data: ["a", "b", "c", "d", "e"] },
    getAbsoluteLastScrollOffset: () => offset,
    getFirstItemOffset: () => HEADER,
    getFirstVisibleIndex: () => Math.max(0, Math.floor((offset - HEADER) / CARD)),
    getLayout: (index) => ({ y: index * CARD }),
    scrollToIndex: jest.fn(async () => undefined),
  };
  const { result, rerender } = renderHook(
    (resetKey) => useScrollAnchor({ current: list }, String, resetKey),
    { initialProps: "latest" },
  );
  result.current();
  list.props = { data: next };
  rerender(nextResetKey);
  result.current();
  result.current();
  return list.scrollToIndex.mock.calls.map(
    ([{ index, viewOffset }]) => HEADER + index * CARD + viewOffset,
  );
}

test("cards that arrive or go above move the list by as much, once", () => {
  expect(scrollsAfter(330, ["x", "y", "a", "b", "c"])).toEqual([530]);
  expect(scrollsAfter(330, ["b", "c", "d", "e"])).toEqual([230]);
});

test("a change below, a list at its top, and another list are left alone", () => {
  expect(scrollsAfter(330, ["a", "b", "c", "d"])).toEqual([]);
  expect(scrollsAfter(HEADER, ["x", "a", "b", "c"])).toEqual([]);
  expect(scrollsAfter(330, ["c", "a"], "trending")).toEqual([]);
});
