import {
  isStoryOver,
  pauseLengthMs,
  type PlaybackPosition,
  STORY_START,
} from "@/src/data/listening/playbackPosition";
import { MINUTE_MS } from "@/src/data/time/days";

import { type Observable, observable } from "../app/observable";
import { createNarrator, type NarratorOptions, type Opening } from "./narrator";
import { hasPosition, IDLE, isActive, type Playback, type PlaybackProblem } from "./playback";
import type { VoiceProblem } from "./ports";
import { createSpeaker, type SpeakerOptions } from "./speaker";

const RESTART_AFTER_SECONDS = 5;
const REPEAT_TITLE_AFTER_MS = 5 * MINUTE_MS;
const FAILURES_IN_A_ROW = 3;

export type PlaylistOptions = SpeakerOptions &
  Pick<NarratorOptions, "timeZone" | "now" | "readProse" | "onHeard"> & {
    onSkipped: () => void;
  };

export type Playlist = {
  playback: Observable<Playback>;
  start(position: PlaybackPosition, cue?: string): void;
  /** Shows a saved place, paused, unless there is a queue already. */
  restore(position: PlaybackPosition): void;
  /** Takes the queue as a refresh has changed it, without a break in the speech. */
  update(position: PlaybackPosition): void;
  resume(): void;
  pause(): void;
  next(): void;
  previous(): void;
  /** Pauses and gives up the media session, but keeps the place. */
  stop(): void;
  close(): void;
  /** Says the current sentence again, in the voice that is now chosen. */
  restartSentence(): void;
  /** Speaks a sample through the same session, pausing whatever was playing. */
  preview(text: string, onError: (problem: VoiceProblem) => void): void;
  /** Takes the session in silence until the next command, since a locked phone would refuse it. */
  holdForRefresh(): void;
};

/** The one state machine behind the screens, the lock screen and the car. */
export function createPlaylist(options: PlaylistOptions): Playlist {
  const { session, now } = options;
  const playback = observable(IDLE);
  const speaker = createSpeaker(options);
  /** Where each of the stories that have just failed was left. */
  let failures: PlaybackPosition[] = [];
  const forgetFailures = (): void => void (failures = []);
  const narrator = createNarrator({
    ...options,
    speaker,
    getPlayback: playback.get,
    change,
    onHeard(story) {
      forgetFailures();
      options.onHeard(story);
    },
    onSentence: forgetFailures,
    onError: fail,
    onEnd: () => moveTo(playback.get().queue.length),
  });

  function change(changes: Partial<Playback>): void {
    const before = playback.get();
    const isSpeaking = before.state === "playing" || changes.state === "playing";
    playback.set({ ...before, ...changes, ...(isSpeaking && { playedAt: now() }) });
  }

  /** Every command comes through here, so voice, session and state always agree. */
  function enter(changes: Partial<Playback>, opening: Opening = {}): void {
    const positionSec = narrator.stop();
    change({ positionSec, problem: undefined, heldFor: undefined, ...changes });
    const { state, heldFor } = playback.get();
    if (heldFor) void session.play();
    else if (state === "idle") session.release();
    else if (state === "paused" || state === "ended") session.pause(state);
    else narrator.start(opening);
  }

  function moveTo(index: number, state = playback.get().state): void {
    if (index < playback.get().queue.length) enter({ ...STORY_START, index, state });
    else enter({ state: "ended", progress: 1 });
  }

  function start(position: PlaybackPosition, cue?: string): void {
    forgetFailures();
    const repeatTitle = !!cue || pauseLengthMs(position, now()) > REPEAT_TITLE_AFTER_MS;
    const cleared = { problem: undefined, heldFor: undefined };
    enter({ ...IDLE, ...position, ...cleared, state: "loading" }, { cue, repeatTitle });
  }

  function fail(problem: PlaybackProblem): void {
    const { queue, index } = playback.get();
    failures.push(playback.get());
    if (problem !== "tap" && failures.length < FAILURES_IN_A_ROW && index + 1 < queue.length) {
      options.onSkipped();
      return moveTo(index + 1);
    }
    // Retry begins where the first of them failed, so that nothing is missed.
    const [first] = failures.flatMap((failure) => {
      const { sentence, sentenceText, positionSec, progress } = failure;
      const place = queue.findIndex(({ id }) => id === failure.queue[failure.index].id);
      return place < 0 ? [] : [{ index: place, sentence, sentenceText, positionSec, progress }];
    });
    enter({ ...first, state: "paused", problem });
  }

  function pause(): void {
    const current = playback.get();
    if (current.heldFor) return enter({});
    if (!isActive(current)) return;
    if (isStoryOver(current)) moveTo(current.index + 1, "paused");
    else enter({ state: "paused" });
  }

  return {
    playback,
    start,
    pause,
    close: () => enter(IDLE),
    holdForRefresh: () => enter({ heldFor: "refresh" }),

    restore(position) {
      if (playback.get().state !== "idle" || !position.queue[position.index]) return;
      change({ ...position, state: "paused" });
    },

    update(position) {
      if (position.queue[position.index]) return change(position);
      // All that was left has been withdrawn.
      if (playback.get().heldFor) change(IDLE);
      else enter(IDLE);
    },

    resume() {
      if (playback.get().state === "paused") start(playback.get());
    },

    next() {
      const current = playback.get();
      if (!hasPosition(current)) return;
      const { queue, index, sentence, problem } = current;
      if (sentence > 0 && !problem) options.onHeard(queue[index]);
      forgetFailures();
      moveTo(index + 1);
    },

    previous() {
      const { state, index } = playback.get();
      forgetFailures();
      if (state === "idle") return;
      if (state === "ended") return moveTo(index, "loading");
      moveTo(narrator.stop() > RESTART_AFTER_SECONDS ? index : Math.max(0, index - 1));
    },

    stop() {
      pause();
      session.release();
    },

    restartSentence() {
      if (isActive(playback.get())) enter({});
    },

    preview(text, onError) {
      pause();
      enter({ heldFor: "preview" });
      speaker.start(() =>
        speaker.say(text, {
          onStart: () => undefined,
          onDone: pause,
          onError(problem) {
            pause();
            onError(problem);
          },
        }),
      );
    },
  };
}
