import { cueText, listenText } from "@/constants/strings/listening";
import type { City } from "@/src/data/city/city";
import { chooseQueue, type QueueChoice, queueFrom } from "@/src/data/listening/chooseQueue";
import type { ListName } from "@/src/data/listening/playbackPosition";
import { type SavedInputs, updateQueue } from "@/src/data/listening/updateQueue";
import { latestOf, type Story, trendingOf } from "@/src/data/news/story";
import { withTimeout } from "@/src/data/time/withTimeout";
import type { Database, Slot } from "@/src/storage/database";
import { newsSlot } from "@/src/storage/news";
import { settingsSlot } from "@/src/storage/personal";
import { playbackPositionSlot } from "@/src/storage/playbackPosition";
import { storyMarksSlot } from "@/src/storage/storyMarks";

import { showToast, toast } from "../app/toast";
import type { ArticleRepository } from "../news/articleRepository";
import type { Refresher } from "../refresh/refresher";
import { hasPosition, isActive, isPausable, nowPlayingOf } from "./playback";
import { createPlaylist, type Playlist } from "./playlist";
import type { MediaSession, RemoteCommands, Voice } from "./ports";
import { createQueueStorage } from "./queueStorage";
import { remoteCommands } from "./remote";

const REFRESH_WAIT_MS = 5000;

export type ListeningOptions = {
  city: City;
  voice: Voice;
  session: MediaSession;
  database: Database;
  articleRepository: ArticleRepository;
  refresher: Pick<Refresher, "refresh">;
  now: () => number;
  /** Never rejects. */
  markHeard: (id: string) => Promise<void>;
};

export type ListeningService = {
  playlist: Playlist;
  /** Play, pause and skip, for the screens as for the lock screen and the car. */
  commands: RemoteCommands;
  /** The Listen card. It changes nothing while something plays. */
  listen(list: ListName): Promise<void>;
  /** The `listen` link: Listen for Latest, which first looks for news if it has none. */
  listenToLatest(): Promise<void>;
  listenFrom(story: Story, openedList?: Story[]): Promise<void>;
  restorePosition(): Promise<void>;
};

/** Joins the playlist to the saved news. It imports nothing native, so it runs anywhere. */
export function createListeningService(options: ListeningOptions): ListeningService {
  const { city, voice, session, database, refresher, now } = options;
  const storage = createQueueStorage(city, database, options.articleRepository);
  const news = newsSlot(city);
  let marking: Promise<unknown> = Promise.resolve();
  let restoring: Promise<void> | undefined;
  /** Whether the news or the settings have changed since they were last read. */
  let hasChanged = false;

  const read = <T>(slot: Slot<T>): Promise<T> =>
    database
      .open()
      .read(slot)
      .catch(() => slot.empty);

  const playlist = createPlaylist({
    voice,
    session,
    now,
    timeZone: city.timeZone,
    readVoice: () => read(settingsSlot).then(({ accent, speed }) => ({ accent, speed })),
    readProse: storage.readProse,
    onHeard: ({ id }) => void (marking = Promise.all([marking, options.markHeard(id)])),
    onSkipped: () => showToast(listenText.skipped),
    onStopped: () => commands.outputStopped(),
  });
  const { playback } = playlist;

  function play(): void {
    const { state, list = "latest" } = playback.get();
    if (state === "ended") void listen(list);
    else playlist.resume();
  }
  const toggle = (): void => (isPausable(playback.get()) ? commands.pause() : play());
  const commands = remoteCommands(playlist, { play, toggle }, now);

  playback.subscribe(() => {
    const nowPlaying = nowPlayingOf(playback.get(), city.newsroom.name);
    if (nowPlaying) session.show(nowPlaying);
    storage.save(playback.get());
    // The playlist has gone back to the story that it skipped.
    if (playback.get().problem && toast.get() === listenText.skipped) toast.set(undefined);
  });

  database.subscribe((key) => {
    if (key !== news.key && key !== settingsSlot.key) return;
    hasChanged = true;
    if (hasPosition(playback.get())) void readAndUpdate();
  });

  /** Reads what is saved and brings the queue up to date. Gives nothing if the data was cleared. */
  async function readAndUpdate(): Promise<SavedInputs | undefined> {
    const { signal } = database.open();
    hasChanged = false;
    const [{ stories }, { heard }, { playlistLength }] = await Promise.all([
      read(news),
      marking.then(() => read(storyMarksSlot(city))),
      read(settingsSlot),
    ]);
    if (signal.aborted) return undefined;
    const inputs = { saved: stories, heard, playlistLength };
    const current = playback.get();
    if (hasPosition(current)) playlist.update(updateQueue(current, inputs, isActive(current)));
    return inputs;
  }

  async function restorePosition(): Promise<void> {
    const { signal } = database.open();
    const position = await read(playbackPositionSlot(city));
    if (!position || signal.aborted) return;
    playlist.restore(position);
    await readAndUpdate();
  }

  async function choose(list: ListName): Promise<QueueChoice | undefined> {
    // From a cold start, the link can come before the saved place has been read.
    await (restoring ??= restorePosition());
    const inputs = await readAndUpdate();
    if (!inputs) return undefined;
    const stories =
      list === "latest" ? latestOf(inputs.saved) : trendingOf(inputs.saved, now()).stories;
    const paused = playback.get().state === "paused" ? playback.get() : undefined;
    return chooseQueue({ ...inputs, list, stories, paused, now: now() });
  }

  function start({ position }: QueueChoice, cue?: string): void {
    if (position.queue.length === 0) {
      playlist.pause();
      return showToast(listenText.nothingToPlay);
    }
    playlist.start(position, cue);
    if (hasChanged) void readAndUpdate();
  }

  async function listen(list: ListName): Promise<void> {
    const choice = await choose(list);
    if (!choice || isActive(playback.get())) return;
    start(choice);
    if (list === "latest" && choice.nothingNew) void waitForNews().then(giveWayToNews);
  }

  /** The voice often beats the refresh, and then "all heard" was only true of what had been saved. */
  async function giveWayToNews(): Promise<void> {
    const choice = await choose("latest");
    const current = playback.get();
    if (!choice || choice.nothingNew || !isActive(current) || current.list !== "latest") return;
    const { id } = current.queue[current.index];
    if (!choice.position.queue.some((story) => story.id === id))
      start(choice, cueText.somethingNew);
  }

  /** Until something unheard is saved, or the refresh is over. */
  async function waitForNews(): Promise<void> {
    let unsubscribe = (): void => undefined;
    const arrival = new Promise<void>((resolve) => {
      unsubscribe = database.subscribe(async (key) => {
        if (key !== news.key) return;
        const choice = await choose("latest");
        if (!choice?.nothingNew) resolve();
      });
    });
    await Promise.race([arrival, refresher.refresh(["news"])]);
    unsubscribe();
  }

  return {
    playlist,
    commands,
    listen,
    restorePosition: () => (restoring = restorePosition()),

    async listenToLatest() {
      const choice = await choose("latest");
      if (!choice || isPausable(playback.get())) return;
      if (!choice.nothingNew) return start(choice);
      playlist.holdForRefresh();
      const waiting = waitForNews();
      await (choice.position.queue.length > 0 ? withTimeout(REFRESH_WAIT_MS, waiting) : waiting);
      const refreshed = await choose("latest");
      if (!refreshed || playback.get().heldFor !== "refresh") return;
      start(refreshed, refreshed.nothingNew ? cueText.nothingNew : undefined);
      if (refreshed.nothingNew) void waiting.then(giveWayToNews);
    },

    async listenFrom(story, openedList = []) {
      const inputs = await readAndUpdate();
      if (inputs) playlist.start(queueFrom(story, openedList, inputs.saved, inputs.playlistLength));
    },
  };
}
