import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { type Article, newestFirst, type Story } from "@/src/data/news/story";
import { QUERY_LENGTH } from "@/src/data/search/search";
import { city, articleRepository } from "@/src/services/app/environment";
import { newsSlot } from "@/src/storage/news";

import { useRefresh } from "./useRefresh";

const TYPING_PAUSE_MS = 350;

/** Read once for each visit, so that a refresh which trims the story leaves the reader alone. */
export function useArticle(id: string): UseQueryResult<Article | null> & { awaited: boolean } {
  const { waiting } = useRefresh("news");
  const query = useQuery({
    queryKey: ["article", id],
    queryFn: () => articleRepository.article(id),
    gcTime: 0,
  });
  const { data, refetch } = query;
  // From a cold start, a feed's story may be in the refresh that is still under way.
  useEffect(() => void (data === null && !waiting && refetch()), [data, waiting, refetch]);
  return { ...query, awaited: query.isFetching || (data === null && waiting) };
}

export type Search = {
  stories: Story[];
  /** No answer is final yet. */
  searching: boolean;
  savedOnly: boolean;
};

/** Saved stories answer at once, and the newsroom's hits merge in. A late reply has another key. */
export function useSearch(query: string): Search {
  const enabled = query.length >= QUERY_LENGTH.min;
  const [settled, setSettled] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const { searchNewsroom } = articleRepository;
  const saved = useQuery({
    // Under the index's own key, so that a refresh brings the results up to date.
    queryKey: [newsSlot(city).key, query],
    queryFn: () => articleRepository.searchSaved(query),
    placeholderData: keepPreviousData,
    gcTime: 0,
    enabled,
  });
  const remote = useQuery({
    queryKey: ["search", query],
    queryFn: () => searchNewsroom?.(query) ?? [],
    gcTime: 0,
    enabled: enabled && settled === query && !!searchNewsroom,
  });

  if (!enabled) return { stories: [], searching: false, savedOnly: false };
  const found = new Map(
    [...(remote.data ?? []), ...(saved.data ?? [])].map((one) => [one.id, one]),
  );
  return {
    stories: newestFirst([...found.values()]),
    searching: saved.isPending || saved.isPlaceholderData || (!!searchNewsroom && remote.isPending),
    savedOnly: !searchNewsroom || remote.isError,
  };
}
