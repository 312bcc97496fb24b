// A saved story's id never changes, because marks, links and the playlist's place are keyed by it.
// This finds the saved story that an entry is, whatever its source now calls it.
import { groupBy } from "../lists/groupBy";
import { addressKey } from "../network/address";
import { plainLine } from "../text/plainText";
import { fingerprint } from "../text/text";
import type { Entry } from "./entry";
import type { Story } from "./story";
import { ownTimeOf } from "./storyDates";

/** How many letters of an excerpt are its opening words, and how much HTML they are sought in. */
const OPENING_LENGTH = 60;
const OPENING_HTML_LENGTH = 5000;

export const isPostId = (id: string): boolean => /^\d+$/.test(id);

/** WordPress's id for the story, if it is known. */
export const postIdOf = ({ id, postId }: Story): string | undefined =>
  postId ?? (isPostId(id) ? id : undefined);

/** Whether WordPress's API gave the saved text. Only then is the post id certain. */
export const isFromApi = (story: Story): boolean => !story.feedId && !!postIdOf(story);

/** An entry under the id that it is saved by, and the saved story that it is, if any. */
export type IdentifiedEntry = Entry & Pick<Story, "feedId"> & { saved: Story | undefined };

/** What an entry and a story are compared by. `feedId` is absent for what the API gave. */
type MatchFields = {
  postId?: string;
  feedId?: string;
  address: string;
  time?: number;
  title: string;
};
type EntryFields = MatchFields & { entry: Entry };
type StoryFields = MatchFields & { story: Story };

/** An entry matches a saved story when `keyOf` is the same for both and `confirm` agrees. */
type MatchRule = {
  keyOf(fields: MatchFields): string | number | undefined;
  confirm?(listed: EntryFields, saved: StoryFields): boolean;
};

const lettersOf = (text: string): string => text.replace(/[\s…]+/g, "");

function hasSameOpening({ entry }: EntryFields, { story }: StoryFields): boolean {
  const opening = lettersOf(story.excerpt).slice(0, OPENING_LENGTH);
  const holdsOpening = (html = ""): boolean =>
    lettersOf(plainLine(html.slice(0, OPENING_HTML_LENGTH))).includes(opening);
  return opening !== "" && (holdsOpening(entry.summaryHtml) || holdsOpening(entry.html));
}

const areFromApi = (listed: EntryFields, saved: StoryFields): boolean =>
  !listed.feedId && !saved.feedId;

const isSameEdition = (listed: EntryFields, saved: StoryFields): boolean =>
  listed.time === saved.time || hasSameOpening(listed, saved);

/** Most reliable first. In doubt none matches: a duplicate card is better than a lost story. */
function matchRules(isShared: (address: string) => boolean): MatchRule[] {
  return [
    { keyOf: ({ postId }) => postId, confirm: areFromApi },
    // Unchanged stories come next, so that a wrong id or a reused guid cannot take one.
    { keyOf: ({ address, time, title }) => `${address} ${time} ${title}` },
    // A feed's `?p=` can be left over from another site, so something else must agree with it.
    {
      keyOf: ({ postId }) => postId,
      confirm: (a, b) => a.title === b.title || a.address === b.address || isSameEdition(a, b),
    },
    { keyOf: ({ feedId }) => feedId },
    // A column such as the police log can have one address for all its editions.
    {
      keyOf: ({ address }) => (isShared(address) ? undefined : address),
      confirm: (a, b) => isSameEdition(a, b) || (a.time === undefined && a.title === b.title),
    },
    { keyOf: ({ time, title }) => `${time} ${title}` },
    { keyOf: ({ time }) => time, confirm: hasSameOpening },
    // An undated story is saved under the time that it was first seen.
    {
      keyOf: ({ title }) => title,
      confirm: (a, b) => a.time === undefined && hasSameOpening(a, b),
    },
  ];
}

const fieldsOfStory = (story: Story): StoryFields => ({
  story,
  postId: postIdOf(story),
  feedId: isFromApi(story) ? undefined : (story.feedId ?? story.id),
  address: addressKey(story.url),
  time: ownTimeOf(story),
  title: story.title,
});

const fieldsOfEntry = (entry: Entry): EntryFields => ({
  entry,
  postId: entry.postId,
  feedId: entry.id === entry.postId ? undefined : entry.id,
  address: addressKey(entry.url),
  time: entry.published,
  title: entry.title,
});

/** Pairs the entries of one reply, each listed once, with saved stories, one to one. */
export function identifyEntries(entries: Entry[], stories: Story[]): IdentifiedEntry[] {
  const [listed, saved] = [entries.map(fieldsOfEntry), stories.map(fieldsOfStory)];
  const byAddress = [listed, saved].map((all) =>
    groupBy<MatchFields, string>(all, ({ address }) => address),
  );
  const isShared = (address: string): boolean =>
    byAddress.some((groups) => (groups.get(address)?.length ?? 0) > 1);
  const found = new Map<EntryFields, Story>();
  const unclaimed = new Set(saved);

  for (const { keyOf, confirm = (): boolean => true } of matchRules(isShared)) {
    const unpaired = listed.filter((one) => !found.has(one));
    if (unpaired.length === 0) break;
    const candidates = groupBy([...unclaimed], keyOf);
    for (const one of unpaired) {
      const match = candidates.get(keyOf(one))?.find((other) => {
        const isOtherPost = areFromApi(one, other) && one.postId !== other.postId;
        return unclaimed.has(other) && !isOtherPost && confirm(one, other);
      });
      if (!match) continue;
      found.set(one, match.story);
      unclaimed.delete(match);
    }
  }

  const takenIds = new Set(stories.map(({ id }) => id));
  return listed.map((one) => {
    const { entry, postId, feedId, time, title } = one;
    const story = found.get(one);
    // The post id is best, since the API and the feed agree on it. But a new story can have the
    // number, guid or link that another was first saved under.
    const freeId = [postId, entry.id].find((id) => id && !takenIds.has(id));
    const id = story?.id ?? freeId ?? fingerprint(`${entry.id} ${time} ${title}`);
    takenIds.add(id);
    return { ...entry, id, feedId, saved: story };
  });
}
