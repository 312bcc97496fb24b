import type { Story } from "@/src/data/news/story";
import { observable } from "@/src/services/app/observable";

import { useObservable } from "./useObservable";

/** The last card tapped, and its list. Not a route param, so a story's link needs only its id. */
export const openedFrom = observable<{ id: string; list: Story[] } | undefined>(undefined);

export function useOpenedList(id: string): Story[] | undefined {
  const opened = useObservable(openedFrom);
  return opened?.id === id ? opened.list : undefined;
}
