// The playlist, wired to this phone's voice, media session and storage.
import { listenText } from "@/constants/strings/listening";
import { speechChunks } from "@/src/data/news/speech";
import { latestOf, type Story } from "@/src/data/news/story";
import { DEFAULT_SETTINGS, type Settings } from "@/src/data/settings/settings";
import { settingsSlot } from "@/src/storage/personal";
import { playbackPositionSlot } from "@/src/storage/playbackPosition";
import { newsSlot } from "@/src/storage/news";

import { city, database, articleRepository, now, refresher } from "../app/environment";
import { changeSettings } from "../settings/settings";
import { showToast } from "../app/toast";
import { connectRemote, mediaSession } from "./mediaSession";
import { createPlaylist, isActive, type Queued } from "./playlist";
import type { VoiceChoice } from "./ports";
import { remoteCommands } from "./remote";
import { deviceVoice } from "./voice";

/** Read as the queue starts, so that a refresh which trims a story cannot take it away. */
const savedProse = new WeakMap<Queued, Promise<string | undefined>>();
const chunks = new WeakMap<Queued, string[]>();

const readSettings = (): Promise<Settings> =>
  database
    .open()
    .read(settingsSlot)
    .catch(() => DEFAULT_SETTINGS);

function holdProse(story: Queued): Promise<string | undefined> {
  const prose =
    savedProse.get(story) ??
    articleRepository.savedBody(story.id).then(
      (body) => body?.prose,
      () => undefined,
    );
  savedProse.set(story, prose);
  return prose;
}

async function chunksOf(story: Queued): Promise<string[]> {
  let found = chunks.get(story);
  if (found) return found;
  const prose = (await holdProse(story)) ?? (await articleRepository.article(story.id))?.body.prose;
  if (prose === undefined) throw new Error("The story is no longer available");
  found = speechChunks(story.title, prose);
  chunks.set(story, found);
  return found;
}

export const playlist = createPlaylist({
  voice: deviceVoice,
  session: mediaSession,
  source: city.newsroom.name,
  now,
  readVoice: async () => {
    const { accent, speed } = await readSettings();
    return { accent, speed };
  },
  chunksOf,
  savePlace(place) {
    const store = database.open();
    const slot = playbackPositionSlot(city);
    // Losing the place to a full disk is no reason to stop speaking.
    (place ? store.write(slot, place) : store.remove([slot.key])).catch(() => undefined);
  },
  onSkipped: () => showToast(listenText.skipped),
});

/** Called at the entry file's module scope. */
export function registerListening(): void {
  connectRemote(remoteCommands(playlist, now));
  // Bodies are read once the voice has begun, so that they do not hold up its first words.
  playlist.playback.subscribe(() => {
    const { state, queue } = playlist.playback.get();
    if (state === "playing") queue.forEach(holdProse);
  });
}

/** Plays these stories from the top, up to the playlist length. */
export async function listenTo(stories: Story[]): Promise<void> {
  const { signal } = database.open();
  const { playlistLength } = await readSettings();
  if (signal.aborted) return;
  if (stories.length === 0) return showToast(listenText.nothingToPlay);
  playlist.start(
    stories.slice(0, playlistLength).map(({ id, title, imageUrl }) => ({ id, title, imageUrl })),
  );
}

const savedLatest = async (): Promise<Story[]> =>
  latestOf((await database.open().read(newsSlot(city))).stories);

/** The story, then what follows it in the list that it came from, else in Latest. */
export async function listenFrom(story: Story, list: Story[] = []): Promise<void> {
  const has = (stories: Story[]): boolean => stories.some(({ id }) => id === story.id);
  const stories = has(list) ? list : await savedLatest();
  await listenTo([story, ...stories.slice(stories.findIndex(({ id }) => id === story.id) + 1)]);
}

/** Resolves when the first stories are saved, or the refresh has given up. */
function firstLoad(): Promise<void> {
  return new Promise<void>((resolve) => {
    const unsubscribe = database.subscribe((key) => key === newsSlot(city).key && finish());
    function finish(): void {
      unsubscribe();
      resolve();
    }
    void refresher.refresh(["news"]).then(finish);
  });
}

let answering: Promise<void> | undefined;

/** The `listen` link. A second one, while it waits or plays, changes nothing. */
export function listenToLatest(): Promise<void> {
  answering ??= (async () => {
    const { signal } = database.open();
    if ((await savedLatest()).length === 0) await firstLoad();
    if (signal.aborted) return;
    if (!isActive(playlist.playback.get())) await listenTo(await savedLatest());
  })().finally(() => (answering = undefined));
  return answering;
}

export async function restorePosition(): Promise<void> {
  const place = await database.open().read(playbackPositionSlot(city));
  if (place) playlist.restore(place);
}

export async function changeVoice(change: Partial<VoiceChoice>): Promise<void> {
  await changeSettings(change);
  playlist.revoice();
}

export const previewVoice = (): Promise<void> =>
  playlist
    .preview(listenText.previewWords(city.name))
    .catch(() => showToast(listenText.deadEngine));
