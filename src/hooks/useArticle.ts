import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import type { Article } from "@/src/data/news/story";
import { storyWithId } from "@/src/data/news/storyLinks";
import { articleRepository } from "@/src/services/app/environment";
import { markStory } from "@/src/services/news/storyMarks";

import { useNews } from "./useNews";
import { useNewsRefreshed } from "./useNewsRefreshed";
import { useRefresh } from "./useRefresh";

export type OpenedArticle = {
  article?: Article;
  /** The story is still loading, or may arrive with the refresh that is running. */
  waiting: boolean;
  /** Set when the newsroom could not be asked, which is not the same as its having no such story. */
  retry?: () => void;
};

/** Changes when the story is saved or corrected, but not when a refresh trims it while it is open. */
function useSavedVersion(id: string): string | undefined {
  const saved = storyWithId(id, useNews()?.stories ?? []);
  const version = saved && `${saved.fetchedAt} ${saved.revision}`;
  const [lastVersion, setLastVersion] = useState(version);
  if (version && version !== lastVersion) setLastVersion(version);
  return version ?? lastVersion;
}

/** The newest text that the app holds of a story. `id` must not change while it is mounted. */
export function useArticle(id: string): OpenedArticle {
  const refresh = useRefresh("news");
  const savedVersion = useSavedVersion(id);
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ["article", id, savedVersion],
    queryFn: ({ client, queryKey }) =>
      articleRepository.article(id, (copy) => client.setQueryData(queryKey, copy)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  // A story that is not saved has no version to follow, so it is asked for again.
  useNewsRefreshed(() => {
    if (isError || !savedVersion) void refetch();
  });

  const shownId = data?.story.id;
  useEffect(() => {
    if (shownId) void markStory(shownId, "opened");
  }, [shownId]);

  // From a cold start, a feed's story may be in the refresh that is still under way.
  const isMissing = data === null;
  const isOffline = isError || (isMissing && refresh.failed.length > 0);
  return {
    article: data ?? undefined,
    waiting: isFetching || (isMissing && refresh.waiting),
    retry: isOffline ? (isError ? () => void refetch() : refresh.refresh) : undefined,
  };
}
