import * as z from "zod/mini";

import { countSpokenWords } from "@/src/data/speech/script";

import type { KeyValueStore } from "./keyValueStore";

// The records as releases 1.0.0 and 1.1.0 wrote them. Loose, so that every other field is kept.
const INDEX_KEY = /^v1\/cache\/news\/([^#]+)/;
const indexSchema = z.looseObject({ stories: z.array(z.unknown()) });
const storySchema = z.looseObject({ id: z.string(), title: z.string(), excerpt: z.string() });
const bodySchema = z.object({ prose: z.string() });

function parse<T>(schema: z.ZodMiniType<T>, text: string | null | undefined): T | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ""));
  } catch {
    return undefined;
  }
}

/**
 * A migration. The Listen card's minutes need both word counts in the index, and a feed may never
 * offer an old story again. Damaged records are left as they are.
 */
export async function addWordCounts(disk: KeyValueStore): Promise<void> {
  const indexKeys = (await disk.getAllKeys()).filter((key) => INDEX_KEY.test(key));
  for (const [key, text] of await disk.multiGet(indexKeys)) {
    const index = parse(indexSchema, text);
    if (!index) continue;
    const stories = index.stories.map((story) => storySchema.safeParse(story).data);
    const bodyKey = (id = ""): string => `v1/cache/body/${INDEX_KEY.exec(key)?.[1]}/${id}`;
    const bodies = new Map(await disk.multiGet(stories.map((story) => bodyKey(story?.id))));
    const counted = stories.map((story, place) => {
      if (!story) return index.stories[place];
      const body = parse(bodySchema, bodies.get(bodyKey(story.id))) ?? { prose: story.excerpt };
      return { ...story, ...countSpokenWords(story, body) };
    });
    await disk.multiSet([[key, JSON.stringify({ ...index, stories: counted })]]);
  }
}
