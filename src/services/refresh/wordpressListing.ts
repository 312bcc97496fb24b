// What a WordPress site has published, and what it has withdrawn.
import { SourceError } from "@/src/data/network/http";
import { type Story, STORY_LIMIT } from "@/src/data/news/story";
import { postIdOf } from "@/src/data/news/storyIdentity";
import { hasStatus, type Heads, MAX_PAGE_SIZE, type WordPress } from "@/src/data/news/wordpress";
import type { Head } from "@/src/data/news/wordpressPost";

const MIN_PAGE_SIZE = MAX_PAGE_SIZE / 4;

/** `complete` is false for a short or repeated page. `error` is what ended the listing early. */
export type Listing = { heads: Head[]; complete: boolean; error?: SourceError };

/** The newest 200, of which `newest` is the start. A page that fails is asked for in halves. */
export async function listPosts(site: WordPress, newest: Heads): Promise<Listing> {
  const heads = new Map(newest.heads.map((head) => [head.id, head]));
  let expected = Math.min(newest.total || STORY_LIMIT, STORY_LIMIT);
  let size = MAX_PAGE_SIZE;
  for (let read = 0; read < expected && heads.size < expected;) {
    try {
      const page = await site.heads(size, read / size + 1);
      for (const head of page.heads) heads.set(head.id, head);
      read += page.heads.length;
      if (page.heads.length === size) continue;
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      // WordPress answers 400 past the last page.
      if (!hasStatus(error, 400) || read === 0) {
        size /= 2;
        if (size >= MIN_PAGE_SIZE) continue;
        return { heads: [...heads.values()], complete: false, error };
      }
    }
    if (!newest.total) expected = read;
    break;
  }
  return { heads: [...heads.values()], complete: heads.size >= expected };
}

/** Whether a reply is about these ids and whole. A page cache may answer with any other page. */
const answersFor = (ids: string[], { heads, total }: Heads): boolean =>
  heads.every(({ id }) => ids.includes(id)) && !(total > heads.length);

/** Asks until a reply returns none of the ids, so that one which was cut short withdraws nothing. */
async function askByIds(
  site: WordPress,
  ids: string[],
): Promise<{ heads: Head[]; gone: string[] }> {
  const first = await site.headsByIds(ids);
  if (!answersFor(ids, first)) return { heads: [], gone: [] };
  const missing = ids.filter((id) => !first.heads.some((head) => head.id === id));
  if (missing.length === 0 || first.heads.length === 0)
    return { heads: first.heads, gone: missing };
  const second = await site.headsByIds(missing);
  return { heads: first.heads, gone: answersFor([], second) ? missing : [] };
}

/** For a story that only the feed gave, the post's id or slug is read from its address. */
function askByAddress(site: WordPress, url: string): Promise<Heads> | undefined {
  const id = /[?&]p=(\d+)/.exec(url)?.[1];
  if (id) return site.headsByIds([id]);
  const slug = new URL(url).pathname.split("/").filter(Boolean).pop() ?? "";
  return /^[\w%-]+$/.test(slug) && /\D/.test(slug) ? site.headsBySlug(slug) : undefined;
}

/** Asks after saved stories that the listing lacks. `heads` are those that are still published. */
export async function findWithdrawn(
  site: WordPress,
  unlisted: Story[],
): Promise<{ heads: Head[]; withdrawn: Story[] }> {
  const heads: Head[] = [];
  const withdrawn: Story[] = [];
  const ids = unlisted.flatMap((story) => postIdOf(story) ?? []);
  for (let start = 0; start < ids.length; start += MAX_PAGE_SIZE) {
    const answer = await askByIds(site, ids.slice(start, start + MAX_PAGE_SIZE));
    heads.push(...answer.heads);
    withdrawn.push(...unlisted.filter((story) => answer.gone.includes(postIdOf(story) ?? "")));
  }
  for (const story of unlisted.filter((one) => !postIdOf(one))) {
    const answer = await askByAddress(site, story.url);
    if (answer && answersFor([], answer)) withdrawn.push(story);
    else if (answer?.heads.length === 1) heads.push(...answer.heads);
  }
  return { heads, withdrawn };
}
