import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { newestFirst, type Story } from "@/src/data/news/story";
import { QUERY_LENGTH } from "@/src/data/search/search";
import { articleRepository, city } from "@/src/services/app/environment";
import { newsSlot } from "@/src/storage/news";

import { useNewsRefreshed } from "./useNewsRefreshed";

const TYPING_PAUSE_MS = 350;

/** `partial`: the newsroom has more hits than were asked for. */
export type SearchState = "tooShort" | "searching" | "savedOnly" | "partial" | "complete";

export type Search = { state: SearchState; stories: Story[]; askAgain: () => void };

/** Saved stories answer at once, and the newsroom's hits merge in. A late reply has another key. */
export function useSearch(query: string): Search {
  const isLongEnough = query.length >= QUERY_LENGTH.min;
  const [settled, setSettled] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const saved = useQuery({
    // Under the index's own key, so that a refresh brings the results up to date.
    queryKey: [newsSlot(city).key, query],
    queryFn: () => articleRepository.searchSaved(query),
    placeholderData: keepPreviousData,
    gcTime: 0,
    enabled: isLongEnough,
  });
  const { searchArchive } = articleRepository;
  const asksNewsroom = isLongEnough && settled === query && !!searchArchive;
  const archive = useQuery({
    queryKey: ["search", query],
    queryFn: () => searchArchive?.(query),
    gcTime: 0,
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

  if (!isLongEnough) return { state: "tooShort", stories: [], askAgain };
  const hits = [...(archive.data?.stories ?? []), ...(saved.data ?? [])];
  const stories = newestFirst([...new Map(hits.map((story) => [story.id, story])).values()]);
  return { state: currentState(), stories, askAgain };
}
