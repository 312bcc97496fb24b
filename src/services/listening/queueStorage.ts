import type { City } from "@/src/data/city/city";
import type { PlaybackPosition, QueuedStory } from "@/src/data/listening/playbackPosition";
import { type Script, storyScript } from "@/src/data/speech/script";
import type { Database } from "@/src/storage/database";
import {
  playbackPositionSlot,
  queueProseSlot,
  type StoryProse,
} from "@/src/storage/playbackPosition";

import type { ArticleRepository } from "../news/articleRepository";
import { type Playback, positionToSave } from "./playback";

export type QueueStorage = {
  /** From the phone if it can be, else from the newsroom. Rejects when neither has it. */
  readScript(story: QueuedStory): Promise<Script>;
  /** Called at every change. It writes only what differs from the last time. */
  save(playback: Playback): void;
};

/** Losing the place to a full disk is no reason to stop speaking. */
const ignoreFailure = (): void => undefined;

/** All that lets a queue outlive the process: the place, and a copy of the stories' text. */
export function createQueueStorage(
  city: City,
  database: Database,
  articleRepository: ArticleRepository,
): QueueStorage {
  const positionSlot = playbackPositionSlot(city);
  const proseSlot = queueProseSlot(city);
  let savedPosition = JSON.stringify(null);
  let copiedIds = "";
  /** The voice and the player both ask for the current story's script, and again at each move. */
  let last: { source: string; script: Script } | undefined;

  /** The saved body comes first, since it has the corrections. */
  async function proseOnPhone(queue: QueuedStory[]): Promise<StoryProse[]> {
    const bodies = await Promise.all(queue.map(({ id }) => articleRepository.savedBody(id)));
    const copies = bodies.every(Boolean) ? [] : await database.open().read(proseSlot);
    return queue.flatMap(({ id }, index) => {
      const body = bodies[index] ?? copies.find((copy) => copy.id === id);
      return body ? [{ id, prose: body.prose, headings: body.headings }] : [];
    });
  }

  function savePosition(position: PlaybackPosition | null): void {
    const text = JSON.stringify(position);
    if (text === savedPosition) return;
    savedPosition = text;
    const store = database.open();
    (position ? store.write(positionSlot, position) : store.remove([positionSlot.key])).catch(
      ignoreFailure,
    );
  }

  async function copyProse(queue: QueuedStory[]): Promise<void> {
    const ids = queue.map(({ id }) => id).join();
    if (ids === copiedIds) return;
    copiedIds = ids;
    const store = database.open();
    const copies = await proseOnPhone(queue);
    if (ids === copiedIds) await store.write(proseSlot, copies);
  }

  return {
    async readScript(story) {
      const [found] = await proseOnPhone([story]);
      const body = found ?? (await articleRepository.article(story.id))?.body;
      if (!body) throw new Error("The story is no longer available");
      const source = JSON.stringify([story, body.prose]);
      if (source !== last?.source) last = { source, script: storyScript(story, body, city) };
      return last.script;
    },

    save(playback) {
      savePosition(positionToSave(playback));
      // Only once the voice has begun: neither launch nor the first words wait for bodies.
      if (playback.state === "playing") copyProse(playback.queue).catch(ignoreFailure);
      if (playback.state !== "idle") return;
      copiedIds = "";
      last = undefined;
      database.open().remove([proseSlot.key]).catch(ignoreFailure);
    },
  };
}
