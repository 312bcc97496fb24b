import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { QUERY_LENGTH } from "@/src/data/search/search";
import { mergeHits, type SearchHit } from "@/src/data/search/storySearch";
import { articleRepository, city } from "@/src/services/app/environment";
import { newsSlot } from "@/src/storage/news";

import { useNews } from "./useNews";
import { useNewsRefreshed } from "./useNewsRefreshed";

const TYPING_PAUSE_MS = 350;

/** `partial`: the newsroom has more hits than were asked for. */
export type SearchState = "tooShort" | "searching" | "savedOnly" | "partial" | "complete";

export type Search = { state: SearchState; hits: SearchHit[]; askAgain: () => void };

/** Hits hold whole stories' text, which is too much to keep or to compare at each keystroke. */
const HITS_QUERY = { gcTime: 0, structuralSharing: false };

/** Saved stories answer at once, and the newsroom's hits are merged in when they arrive. */
export function useSearch(query: string): Search {
  const isLongEnough = query.length >= QUERY_LENGTH.min;
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  // The saved text is read while the resident is still typing. If that fails, the search reads it.
  const news = useNews();
  useEffect(() => {
    if (news) articleRepository.prepareSearch().catch(() => undefined);
  }, [news]);

  const saved = useQuery({
    ...HITS_QUERY,
    // Under the index's own key, so that a refresh brings the results up to date.
    queryKey: [newsSlot(city).key, query],
    queryFn: () => articleRepository.searchSaved(query),
    placeholderData: keepPreviousData,
    enabled: isLongEnough,
  });
  const { searchArchive } = articleRepository;
  const asksNewsroom = isLongEnough && debouncedQuery === query && !!searchArchive;
  const archive = useQuery({
    ...HITS_QUERY,
    queryKey: ["search", query],
    queryFn: () => searchArchive?.(query),
    enabled: asksNewsroom,
  });

  function askAgain(): void {
    if (asksNewsroom) void archive.refetch();
  }
  // This brings the hits that were missed offline, and drops those since withdrawn.
  useNewsRefreshed(askAgain);

  function currentState(): SearchState {
    if (saved.isPending || saved.isPlaceholderData) return "searching";
    if (archive.data) return archive.data.more ? "partial" : "complete";
    return searchArchive && archive.isPending ? "searching" : "savedOnly";
  }

  if (!isLongEnough) return { state: "tooShort", hits: [], askAgain };
  const hits = mergeHits(saved.data ?? [], archive.data?.hits ?? []);
  return { state: currentState(), hits, askAgain };
}
