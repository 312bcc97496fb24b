import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef, useState } from "react";

import { locateSentence, type Passage } from "@/src/data/listening/passages";

import { useScreenReader } from "./useScreenReader";

const IDLE_BEFORE_FOLLOWING_MS = 5000;
/** A sentence is placed by its share of the row's letters, which can be a line out. */
const LEAST_MARGIN = 40;

type List = FlashListRef<Passage>;

type Following = {
  /** Call at each layout: rows that were out of view had only estimated heights. */
  follow(): void;
  /** The resident is scrolling: following stops until a few idle seconds have passed. */
  pause(): void;
  resume(): void;
};

/** The offset that centres the sentence, or shows its start when it is taller than the list. */
function offsetOf(list: List, passages: Passage[], sentence: number): number {
  const place = locateSentence(passages, sentence);
  const row = place && list.getLayout(place.row);
  if (!place || !row) return 0;
  const top = list.getFirstItemOffset() + row.y + row.height * place.from;
  const spare = list.getWindowSize().height - row.height * (place.to - place.from);
  return Math.max(0, Math.round(top - Math.max(spare / 2, LEAST_MARGIN)));
}

/** Keeps the sentence being spoken in view. With a screen reader on, nothing moves. */
export function useFollowVoice(
  list: RefObject<List | null>,
  passages: Passage[],
  sentence: number,
): Following {
  const hasScreenReader = useScreenReader();
  const [isPaused, setIsPaused] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  /** Where the list was last sent. Unknown once the resident has scrolled it. */
  const lastOffset = useRef<number | undefined>(0);

  function follow(): void {
    if (!list.current || isPaused || hasScreenReader !== false) return;
    const offset = offsetOf(list.current, passages, sentence);
    if (offset === lastOffset.current) return;
    const distance = Math.abs(offset - (lastOffset.current ?? Infinity));
    lastOffset.current = offset;
    // A long jump is not animated, since that would draw every row on the way.
    list.current.scrollToOffset({
      offset,
      animated: distance < list.current.getWindowSize().height,
    });
  }

  useEffect(follow);
  useEffect(() => () => clearTimeout(timer.current), []);

  return {
    follow,
    pause() {
      lastOffset.current = undefined;
      setIsPaused(true);
      clearTimeout(timer.current);
      timer.current = setTimeout(() => setIsPaused(false), IDLE_BEFORE_FOLLOWING_MS);
    },
    resume: () => setIsPaused(false),
  };
}
