import PQueue from "p-queue";

import { cueText, listenText } from "@/constants/strings/listening";
import type { City } from "@/src/data/city/city";
import {
  belongsToCard,
  chooseQueue,
  newQueue,
  type QueueChoice,
  queueFrom,
  type Segment,
  unheardStories,
} from "@/src/data/listening/chooseQueue";
import { currentStory, type ListName } from "@/src/data/listening/playbackPosition";
import { updateQueue } from "@/src/data/listening/updateQueue";
import { latestOf, type Story, trendingOf } from "@/src/data/news/story";
import { NO_MARKS } from "@/src/data/news/storyMarks";
import { DEFAULT_SETTINGS } from "@/src/data/settings/settings";
import { withTimeout } from "@/src/data/time/withTimeout";
import type { Database, Slot } from "@/src/storage/database";
import { newsSlot } from "@/src/storage/news";
import { settingsSlot } from "@/src/storage/personal";
import { playbackPositionSlot } from "@/src/storage/playbackPosition";
import { storyMarksSlot } from "@/src/storage/storyMarks";

import { showToast, toast } from "../app/toast";
import type { ArticleRepository } from "../news/articleRepository";
import type { Refresher } from "../refresh/refresher";
import { isPausable, isSpeaking, nowPlayingOf } from "./playback";
import { createPlaylist, type Playlist } from "./playlist";
import { createQueueStorage, type QueueStorage } from "./queueStorage";
import { remoteCommands } from "./remote";
import type { MediaSession, RemoteCommands, Voice } from "./types";

const LINK_WAIT_MS = 5000;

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

export type ListeningService = Pick<QueueStorage, "readScript"> & {
  playlist: Playlist;
  /** Play, pause and skip, for the screens as for the lock screen and the car. */
  commands: RemoteCommands;
  /** The Listen card. It changes nothing while its own list plays. */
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
  const tasks = new PQueue({ concurrency: 1 });
  let savingHeard: Promise<unknown> = Promise.resolve();
  let restoring: Promise<void> | undefined;
  /** As last read. Any change to the stories or settings reads it again while there is a queue. */
  let saved = { stories: [] as Story[], marks: NO_MARKS, settings: DEFAULT_SETTINGS };

  const read = <T>(slot: Slot<T>): Promise<T> =>
    database
      .open()
      .read(slot)
      .catch(() => slot.empty);

  const segmentOf = (list: ListName = "latest"): Segment => ({
    list,
    stories: list === "latest" ? latestOf(saved.stories) : trendingOf(saved.stories, now()).stories,
    marks: saved.marks,
    playlistLength: saved.settings.playlistLength,
    now: now(),
  });

  const playlist = createPlaylist({
    city,
    voice,
    session,
    now,
    readVoice: () => read(settingsSlot).then(({ accent, speed }) => ({ accent, speed })),
    readScript: storage.readScript,
    isInBrief: () => saved.settings.inBrief,
    countMoreStories() {
      const { list, queue } = playback.get();
      const isQueued = ({ id }: Story): boolean => queue.some((story) => story.id === id);
      return unheardStories(segmentOf(list)).filter((story) => !isQueued(story)).length;
    },
    onHeard: ({ id }) => void (savingHeard = Promise.all([savingHeard, options.markHeard(id)])),
    onSkipped: () => showToast(listenText.skipped),
    onStopped: () => commands.outputStopped(),
  });
  const { playback } = playlist;

  function play(): void {
    const { state, list = "latest" } = playback.get();
    if (state === "idle" || state === "ended") void listen(list);
    else if (currentStory(playback.get())) playlist.resume();
    // Paused while it waited for the first load.
    else void listenToLatest();
  }
  const toggle = (): void => (isPausable(playback.get()) ? commands.pause() : play());
  const commands = remoteCommands(playlist, { play, toggle, listenToLatest }, now);

  playback.subscribe(() => {
    if (playback.get().state !== "idle") {
      session.show(nowPlayingOf(playback.get(), city.newsroom.name));
    }
    storage.save(playback.get());
    // The playlist has gone back to the story that it skipped.
    if (playback.get().problem && toast.get() === listenText.skipped) toast.set(undefined);
  });

  database.subscribe((key) => {
    if (key === news.key && toast.get() === listenText.nothingToPlay) {
      toast.set(undefined);
    }
    if (key !== news.key && key !== settingsSlot.key) return;
    // A task that is still reading may be about to start a list from the old data.
    if (playback.get().state !== "idle" || tasks.pending > 0) void withSavedData();
  });

  /**
   * Reads what is saved, brings the queue up to date, and then acts, unless the data was cleared
   * meanwhile. One at a time, so that a slow read never overwrites a later one.
   */
  function withSavedData(action?: () => void): Promise<void> {
    const { signal } = database.open();
    return tasks.add(async () => {
      const [{ stories }, marks, settings] = await Promise.all([
        read(news),
        savingHeard.then(() => read(storyMarksSlot(city))),
        read(settingsSlot),
      ]);
      if (signal.aborted) return;
      saved = { stories, marks, settings };
      if (playback.get().state !== "idle") updatePlaylist();
      action?.();
    });
  }

  function updatePlaylist(): void {
    const current = playback.get();
    const segment = segmentOf(current.list);
    const fresh = current.isReplay ? newQueue(segment) : undefined;
    const position = updateQueue(current, saved.stories, segment, isSpeaking(current));
    // Turning In brief off and on again applies to the current story too.
    const playsInFull = saved.settings.inBrief ? position.playsInFull : undefined;
    playlist.update({ ...position, playsInFull }, fresh?.isReplay ? undefined : fresh);
  }

  async function restorePosition(): Promise<void> {
    const { signal } = database.open();
    const position = await read(playbackPositionSlot(city));
    if (!position || signal.aborted) return;
    playlist.restore(position);
    await withSavedData();
  }

  /** Acts on what the card for `list` would play, unless that is playing already. */
  async function withChoice(list: ListName, action: (choice: QueueChoice) => void): Promise<void> {
    // From a cold start, the link can come before the saved place has been read.
    await (restoring ??= restorePosition());
    await withSavedData(() => {
      const current = playback.get();
      if (isPausable(current) && belongsToCard(current, list)) return;
      action(chooseQueue(segmentOf(list), current.state === "paused" ? current : undefined));
    });
  }

  function start({ position, cue }: Omit<QueueChoice, "kind">): void {
    if (currentStory(position)) return playlist.start(position, cue);
    if (playback.get().state === "waiting") playlist.close();
    showToast(listenText.nothingToPlay);
  }

  function listen(list: ListName): Promise<void> {
    return withChoice(list, (choice) => {
      start(choice);
      // Every saved story was heard, but the newsroom may have newer ones.
      if (choice.position.isReplay) void refresher.refresh(["news"]);
    });
  }

  /** News that is saved meanwhile ends the wait by itself, in `playlist.update`. */
  async function waitForNews(): Promise<void> {
    const isWaiting = (): boolean => playback.get().state === "waiting";
    if (currentStory(playback.get())) await withTimeout(LINK_WAIT_MS, refresher.refresh(["news"]));
    else {
      // With nothing to fall back on, a first load that fails at once is given a second chance.
      const timeUp = new Promise((resolve) => setTimeout(resolve, LINK_WAIT_MS));
      await Promise.all([refresher.refresh(["news"]), timeUp]);
      if (isWaiting()) await refresher.refresh(["news"]);
    }
    await withSavedData(() => {
      if (isWaiting()) start({ position: playback.get(), cue: cueText.nothingNew });
    });
  }

  function listenToLatest(): Promise<void> {
    return withChoice("latest", (choice) => {
      if (!choice.position.isReplay) return start(choice);
      playlist.wait(choice.position);
      void waitForNews();
    });
  }

  return {
    playlist,
    commands,
    listen,
    listenToLatest,
    readScript: storage.readScript,
    restorePosition: () => (restoring = restorePosition()),
    listenFrom: (story, openedList = []) =>
      withSavedData(() =>
        playlist.start(queueFrom(story, openedList, saved.stories, saved.settings.playlistLength)),
      ),
  };
}
