import { addressKey, domainOf } from "../network/address";
import type { Story } from "./story";

/** WordPress's short link to a post. */
const SHORT_LINK = /\/\?p=(\d+)(?:[&#]|$)/;

/** The saved story that an address leads to, if any. */
export function linkedStory(address: string, stories: Story[]): Story | undefined {
  const key = addressKey(address);
  const postId = SHORT_LINK.exec(address)?.[1];
  return stories.find(
    ({ id, url }) =>
      addressKey(url) === key || (id === postId && domainOf(url) === domainOf(address)),
  );
}
