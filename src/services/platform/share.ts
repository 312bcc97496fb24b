import { Share } from "react-native";

import type { Story } from "@/src/data/news/story";

/** Android's sheet ignores `url` and iOS's would repeat it, so both go once, in the message. */
export async function shareStory({ title, url }: Story): Promise<void> {
  await Share.share({ message: `${title}\n${url}` });
}
