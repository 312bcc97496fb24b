import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import type { Article } from "@/src/data/news/story";
import { articleRepository } from "@/src/services/app/environment";
import { markStory } from "@/src/services/news/storyMarks";

import { useNewsRefreshed } from "./useNewsRefreshed";
import { useRefresh } from "./useRefresh";

export type OpenedArticle = {
  article?: Article;
  /** It may yet come. */
  waiting: boolean;
  /** Set when the newsroom could not be asked, which is not the same as its having no such story. */
  retry?: () => void;
};

/** Read once for each visit, so that a refresh which trims the story leaves the reader alone. */
export function useArticle(id: string): OpenedArticle {
  const refresh = useRefresh("news");
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ["article", id],
    queryFn: () => articleRepository.article(id),
    gcTime: 0,
  });
  const isMissing = data === null;
  const isShown = !!data;

  // From a cold start, a feed's story may be in the refresh that is still under way.
  useEffect(() => {
    if (isMissing && !refresh.waiting) void refetch();
  }, [isMissing, refresh.waiting, refetch]);
  useNewsRefreshed(() => {
    if (isError) void refetch();
  });
  useEffect(() => {
    if (isShown) void markStory(id, "opened");
  }, [id, isShown]);

  const isOffline = isError || (isMissing && refresh.failed.length > 0);
  return {
    article: data ?? undefined,
    waiting: isFetching || (isMissing && refresh.waiting),
    retry: isOffline ? (isError ? () => void refetch() : refresh.refresh) : undefined,
  };
}
