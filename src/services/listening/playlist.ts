import { listenText } from "@/constants/strings/listening";
import { withTimeout } from "@/src/data/time/withTimeout";
import type { PlaybackPosition } from "@/src/storage/playbackPosition";

import { type Observable, observable } from "../app/observable";
import type { MediaSession, Voice, VoiceChoice } from "./ports";

const RESTART_AFTER_SECONDS = 5;
const GAP_BETWEEN_STORIES_MS = 700;
const FAILURES_ALLOWED = 3;
/** A media session that is slow to start must not keep the listener waiting. */
const SESSION_WAIT_MS = 1500;

export type Queued = PlaybackPosition["queue"][number];

/** The spec's PlaybackState. `engineDead` is a pause that waits for Retry. */
export type Playback = PlaybackPosition & {
  state: "idle" | "loading" | "playing" | "paused" | "ended";
  engineDead?: boolean;
};

export type PlaylistOptions = {
  voice: Voice;
  session: MediaSession;
  source: string;
  now: () => number;
  readVoice: () => Promise<VoiceChoice>;
  /** The story's chunks, of which the first is its title. */
  chunksOf: (story: Queued) => Promise<string[]>;
  savePlace: (place: PlaybackPosition | null) => void;
  onSkipped: () => void;
};

export type Playlist = {
  playback: Observable<Playback>;
  start(queue: Queued[]): void;
  /** Shows a saved place, paused, unless something is playing already. */
  restore(place: PlaybackPosition): void;
  play(): void;
  pause(): void;
  toggle(): void;
  next(): void;
  previous(): void;
  close(): void;
  /** Says the current sentence again, in the voice that is now chosen. */
  revoice(): void;
  /** Speaks a sample through the same session, pausing whatever was playing. */
  preview(text: string): Promise<void>;
};

const STORY_START = { sentence: 0, positionSec: 0, progress: 0 };
const IDLE: Playback = { state: "idle", queue: [], index: 0, ...STORY_START };

export const isActive = ({ state }: Playback): boolean =>
  state === "loading" || state === "playing";

/** The one state machine behind the screens, the lock screen and the car. */
export function createPlaylist(options: PlaylistOptions): Playlist {
  const { voice, session, now, readVoice } = options;
  const playback = observable(IDLE);
  /** Goes up with every command, so that whatever was begun before can tell that it is late. */
  let turn = 0;
  let gap: ReturnType<typeof setTimeout> | undefined;
  let speakingSince: number | undefined;
  let failures = 0;
  let shown: Queued | undefined;
  /** Set while a sample is being spoken. Whatever stops the voice must give the session back. */
  let endPreview: (() => void) | undefined;

  function change(changes: Partial<Playback>): void {
    const next = { ...playback.get(), ...changes };
    playback.set(next);
    const { queue, index, sentence, positionSec, progress, state } = next;
    const over = state === "idle" || state === "ended";
    options.savePlace(over ? null : { queue, index, sentence, positionSec, progress });
  }

  /** Seconds spoken in this story, pauses excluded. Reading it restarts the stopwatch. */
  function takeElapsed(): number {
    const spoken = speakingSince === undefined ? 0 : now() - speakingSince;
    speakingSince &&= now();
    return Math.round(playback.get().positionSec * 1000 + spoken) / 1000;
  }

  /** Stops the voice and everything that was waiting for it. Gives the seconds spoken. */
  function stopSpeech(): number {
    const elapsed = takeElapsed();
    turn++;
    speakingSince = undefined;
    clearTimeout(gap);
    voice.stop();
    endPreview?.();
    return elapsed;
  }

  function showStory(): void {
    const { queue, index } = playback.get();
    shown = queue[index];
    const subtitle = `${listenText.position(index + 1, queue.length)} · ${options.source}`;
    session.show({ title: shown.title, subtitle, artwork: shown.imageUrl });
  }

  async function speak(ready?: Promise<unknown>): Promise<void> {
    const mine = turn;
    const current = (action: () => void) => (): void => void (mine === turn && action());
    const { queue, index, sentence } = playback.get();
    try {
      // The title needs no body, so the first words wait for neither the disk nor the network.
      const text = sentence === 0 ? [queue[index].title] : options.chunksOf(queue[index]);
      const [chunks, choice] = await Promise.all([text, readVoice(), ready]);
      if (mine !== turn) return;
      if (sentence >= chunks.length) return goTo(index + 1, GAP_BETWEEN_STORIES_MS);
      voice.speak({
        ...choice,
        text: chunks[sentence],
        onStart: current(() => {
          speakingSince ??= now();
          change({ state: "playing", progress: sentence / chunks.length });
        }),
        onDone: current(() => {
          turn++;
          failures = 0;
          change({ sentence: sentence + 1, positionSec: takeElapsed() });
          void speak();
        }),
        onError: current(fail),
      });
    } catch {
      current(skipWithNotice)();
    }
  }

  function skipWithNotice(): void {
    options.onSkipped();
    goTo(playback.get().index + 1);
  }

  function fail(): void {
    const { index, queue } = playback.get();
    // A list too short for three failures has a dead engine too, once all of it has failed.
    if (++failures < Math.min(FAILURES_ALLOWED, Math.max(2, queue.length))) return skipWithNotice();
    stopSpeech();
    // Retry begins at the first story that failed, so that none is missed.
    const first = Math.max(0, index - failures + 1);
    change({ ...STORY_START, index: first, state: "paused", engineDead: true });
    showStory();
    session.pause();
  }

  function goTo(index: number, delay = 0): void {
    const before = playback.get();
    stopSpeech();
    if (index >= before.queue.length) {
      change({ state: "ended", progress: 1, engineDead: false });
      return session.pause();
    }
    change({ ...STORY_START, index });
    if (shown) showStory();
    if (!isActive(before)) return;
    if (delay > 0) gap = setTimeout(() => void speak(), delay);
    else void speak(withTimeout(SESSION_WAIT_MS, session.play()));
  }

  function begin(changes: Partial<Playback>): void {
    stopSpeech();
    failures = 0;
    change({ ...changes, state: "loading", engineDead: false });
    if (!shown || changes.index !== undefined) showStory();
    void speak(withTimeout(SESSION_WAIT_MS, session.play()));
  }

  function play(): void {
    const { state } = playback.get();
    if (state === "paused") begin({});
    else if (state === "ended") begin({ ...STORY_START, index: 0 });
  }

  function pause(): void {
    if (endPreview) stopSpeech();
    if (!isActive(playback.get())) return;
    change({ positionSec: stopSpeech(), state: "paused" });
    session.pause();
  }

  function close(): void {
    stopSpeech();
    change({ ...IDLE, engineDead: false });
    shown = undefined;
    session.release();
  }

  return {
    playback,
    play,
    pause,
    close,
    toggle: () => (isActive(playback.get()) ? pause() : play()),

    start(queue) {
      if (queue.length > 0) begin({ ...STORY_START, queue, index: 0 });
    },

    restore(place) {
      if (playback.get().state !== "idle" || !place.queue[place.index]) return;
      playback.set({ ...place, state: "paused" });
    },

    next() {
      const { state, index } = playback.get();
      if (state !== "idle" && state !== "ended") goTo(index + 1);
    },

    previous() {
      const { state, index } = playback.get();
      if (state === "ended") begin({ ...STORY_START, index });
      else if (state !== "idle")
        goTo(stopSpeech() > RESTART_AFTER_SECONDS ? index : Math.max(0, index - 1));
    },

    revoice() {
      if (!isActive(playback.get())) return;
      change({ positionSec: stopSpeech() });
      void speak();
    },

    preview(text) {
      pause();
      const mine = ++turn;
      if (!shown) session.show({ title: listenText.preview, subtitle: options.source });
      return new Promise((resolve, reject) => {
        endPreview = () => {
          endPreview = undefined;
          if (shown) session.pause();
          else session.release();
          resolve();
        };
        const onDone = (): void => void (mine === turn && stopSpeech());
        const onError = (): void => {
          reject(new Error(listenText.deadEngine));
          onDone();
        };
        Promise.all([readVoice(), withTimeout(SESSION_WAIT_MS, session.play())]).then(
          ([choice]) => {
            if (mine !== turn) return;
            voice.speak({ ...choice, text, onStart: () => undefined, onDone, onError });
          },
          onError,
        );
      });
    },
  };
}
