import { newsText } from "@/constants/strings/news";
import type { Story } from "@/src/data/news/story";

import { copyText } from "../links/externalLinks";
import { showToast } from "../app/toast";

export async function shareStory({ title, url }: Story): Promise<void> {
  // `share` rejects when the resident closes its sheet, which is no error.
  if (navigator.share) await navigator.share({ title, url }).catch(() => undefined);
  else if (await copyText(`${title}\n${url}`)) showToast(newsText.copied);
}
