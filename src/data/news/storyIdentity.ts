// A saved story's id never changes, because marks, links and the playlist's place are keyed by it.
// These find the saved story that an entry is, whatever the source now calls it.
import { addressKey } from "../network/address";
import type { Entry } from "./entry";
import { assignCorrections, type Correction, type Headline } from "./newspack";
import type { Story } from "./story";
import { ownTimeOf } from "./storyDates";

export const isPostId = (id: string): boolean => /^\d+$/.test(id);

/** WordPress's id for the story. One that has only ever come from a feed has none. */
export const postIdOf = ({ id, postId }: Story): string | undefined =>
  postId ?? (isPostId(id) ? id : undefined);

/** An entry under the id that it is saved by, with WordPress's own id when that is another. */
export type IncomingEntry = Entry & Pick<Story, "postId">;

export type StoryFinder = (entry: Entry) => Story | undefined;

const indexBy = (
  stories: Story[],
  keyOf: (story: Story) => string | undefined,
): Map<string | undefined, Story> => new Map(stories.map((story) => [keyOf(story), story]));

const datedTitle = (time: number | undefined, title: string): string => `${time} ${title}`;

/** On one WordPress site an address is one story, and so is a title at one second. */
function findByAddress(stories: Story[]): StoryFinder {
  const byAddress = indexBy(stories, ({ url }) => addressKey(url));
  const byTitle = indexBy(stories, (story) => datedTitle(ownTimeOf(story), story.title));
  return ({ url, title, published }) =>
    byAddress.get(addressKey(url)) ?? byTitle.get(datedTitle(published, title));
}

/** For posts from WordPress's API, which may have been saved from the site's feed. */
function postFinder(stories: Story[]): StoryFinder {
  const byPostId = indexBy(stories, postIdOf);
  const fromFeed = findByAddress(stories.filter((story) => !postIdOf(story)));
  return (entry) => byPostId.get(entry.id) ?? fromFeed(entry);
}

export const headlinesOf = (stories: Story[]): Headline[] =>
  stories.map((story) => ({ id: story.id, title: story.title, published: ownTimeOf(story) }));

/** Gives posts the ids that they are saved under, and their corrections. */
export function identifyPosts(
  posts: Entry[],
  saved: Story[],
  corrections: Correction[],
): IncomingEntry[] {
  const find = postFinder(saved);
  const entries = posts.map((post) => {
    const id = find(post)?.id ?? post.id;
    return { ...post, id, postId: id === post.id ? undefined : post.id };
  });
  const ids = new Set(entries.map(({ id }) => id));
  const others = headlinesOf(saved.filter(({ id }) => !ids.has(id)));
  const assigned = assignCorrections(corrections, [...entries, ...others]);
  return entries.map((entry) => ({ ...entry, correctionsHtml: assigned.get(entry.id) }));
}

/** For items of a WordPress site's own feed, which may have been saved from its API. */
export function siteFeedFinder(stories: Story[]): StoryFinder {
  const byId = indexBy(stories, ({ id }) => id);
  const byAddress = findByAddress(stories);
  return (entry) => byId.get(entry.id) ?? byAddress(entry);
}

/** For items of any feed. Some give every item one link, so an address alone proves nothing. */
export function feedFinder(stories: Story[]): StoryFinder {
  const byId = indexBy(stories, ({ id }) => id);
  const byPage = indexBy(stories, ({ url, title }) => `${addressKey(url)} ${title}`);
  return ({ id, url, title, published }) => {
    const twin = byPage.get(`${addressKey(url)} ${title}`);
    const isTwin = twin && (published === undefined || published === ownTimeOf(twin));
    return isTwin ? twin : byId.get(id);
  };
}
