import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useRef } from "react";

/** A card in view, and how far the list is scrolled past its top. */
type Anchor = { key: string; index: number; viewOffset: number; resetKey?: string };

/**
 * Keeps the same cards in view when others come or go above them. Call the result after each scroll
 * and layout. FlashList's own `maintainVisibleContentPosition` also holds a list that is at its top,
 * which hides new stories, and loses its place in a list whose length stays the same, as 200 does.
 */
export function useScrollAnchor<T>(
  ref: RefObject<FlashListRef<T> | null>,
  keyOf: (item: T) => string,
  resetKey?: string,
): () => void {
  const anchor = useRef<Anchor>(undefined);
  const isRestoring = useRef(false);

  function currentAnchor(list: FlashListRef<T>, items: readonly T[]): Anchor | undefined {
    const scrolled = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
    if (scrolled <= 0 || items.length === 0) return undefined;
    // The first card in view is cut off, and changes size if it was the lead story.
    const index = Math.min(list.getFirstVisibleIndex() + 1, items.length - 1);
    const top = list.getLayout(index)?.y ?? scrolled;
    return { key: keyOf(items[index]), index, viewOffset: scrolled - top, resetKey };
  }

  return function keepScrollAnchor() {
    const list = ref.current;
    if (!list) return;
    const items = list.props.data ?? [];
    const saved = anchor.current;
    const index =
      saved && saved.resetKey === resetKey
        ? items.findIndex((item) => keyOf(item) === saved.key)
        : -1;
    if (saved && index >= 0 && index !== saved.index) {
      saved.index = index;
      isRestoring.current = true;
      void list.scrollToIndex({ index, viewOffset: saved.viewOffset, animated: false }).then(() => {
        isRestoring.current = false;
      });
    } else if (!isRestoring.current) {
      anchor.current = currentAnchor(list, items);
    }
  };
}
