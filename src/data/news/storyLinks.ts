import { addressKey, domainOf } from "../network/address";
import type { Story } from "./story";

/** WordPress's short link to a post. */
const SHORT_LINK = /\?(?:[^#]*&)?p=(\d+)(?:[&#]|$)/;

/** By its own id, or else by WordPress's, which a story first saved from the feed has besides. */
export const storyWithId = (id: string, stories: Story[]): Story | undefined =>
  stories.find((story) => story.id === id) ?? stories.find(({ postId }) => postId === id);

/** The saved story that an address leads to, if any. */
export function linkedStory(address: string, stories: Story[]): Story | undefined {
  const key = addressKey(address);
  const postId = SHORT_LINK.exec(address)?.[1];
  const post = postId === undefined ? undefined : storyWithId(postId, stories);
  if (post && domainOf(post.url) === domainOf(address)) return post;
  return stories.find(({ url }) => addressKey(url) === key);
}
