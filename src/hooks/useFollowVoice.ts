import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef, useState } from "react";

import { locateSentence, type Passage } from "@/src/data/listening/passages";

import { useScreenReader } from "./useScreenReader";

const IDLE_BEFORE_FOLLOWING_MS = 5000;
/** A sentence is placed by its share of the letters, which can be a line out. */
const LEAST_MARGIN = 40;

type Following = {
  /** The list has measured its rows. */
  onLoad(): void;
  /** The resident is scrolling: following stops until a few idle seconds have passed. */
  hold(): void;
  release(): void;
};

/** Keeps the sentence being spoken in view. With a screen reader on, nothing moves. */
export function useFollowVoice(
  list: RefObject<FlashListRef<Passage> | null>,
  passages: Passage[],
  sentence: number,
): Following {
  const hasScreenReader = useScreenReader();
  const [isLoaded, setIsLoaded] = useState(false);
  const [isHeld, setIsHeld] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  useEffect(() => {
    if (!list.current || !isLoaded || isHeld || hasScreenReader) return;
    void scrollToSentence(list.current, passages, sentence);
  }, [list, passages, sentence, isLoaded, isHeld, hasScreenReader]);

  return {
    onLoad: () => setIsLoaded(true),
    hold() {
      setIsHeld(true);
      clearTimeout(timer.current);
      timer.current = setTimeout(() => setIsHeld(false), IDLE_BEFORE_FOLLOWING_MS);
    },
    release: () => setIsHeld(false),
  };
}

/** Centres the sentence, or shows its start when it is taller than the list. */
async function scrollToSentence(
  list: FlashListRef<Passage>,
  passages: Passage[],
  sentence: number,
): Promise<void> {
  const place = locateSentence(passages, sentence);
  if (!place) return list.scrollToTop();
  // A row that is out of view has only an estimated height, until the list has been there.
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const isNear = place.row >= startIndex - 1 && place.row <= endIndex + 1;
  if (!isNear) await list.scrollToIndex({ index: place.row });
  const row = list.getLayout(place.row);
  if (!row) return;
  const top = list.getFirstItemOffset() + row.y + row.height * place.from;
  const room = list.getWindowSize().height - row.height * (place.to - place.from);
  list.scrollToOffset({
    offset: Math.max(0, top - Math.max(room / 2, LEAST_MARGIN)),
    animated: isNear,
  });
}
