import { cueText, listenText } from "@/constants/strings/listening";
import {
  currentStory,
  isStoryOver,
  pauseLengthMs,
  type PlaybackPosition,
  STORY_START,
} from "@/src/data/listening/playbackPosition";
import { positionAt } from "@/src/data/listening/sentencePosition";
import { sayText, type Script } from "@/src/data/speech/script";
import { MINUTE_MS } from "@/src/data/time/days";

import { type Observable, observable } from "../app/observable";
import { createNarrator, type NarratorOptions, type Opening } from "./narrator";
import {
  IDLE,
  isPausable,
  isSpeaking,
  isUnderWay,
  type Playback,
  type PlaybackProblem,
} from "./playback";
import { createSpeaker, type SpeakerOptions } from "./speaker";
import type { VoiceProblem } from "./types";

const RESTART_AFTER_SECONDS = 5;
const NEW_TRIP_AFTER_MS = 5 * MINUTE_MS;
const FAILURES_IN_A_ROW = 3;

export type PlaylistOptions = SpeakerOptions &
  Pick<
    NarratorOptions,
    "city" | "now" | "readScript" | "isInBrief" | "countMoreStories" | "onHeard"
  > & { onSkipped: () => void };

export type Playlist = {
  playback: Observable<Playback>;
  start(position: PlaybackPosition, cue?: string): void;
  /** Takes the media session before speaking, since a phone locked meanwhile would refuse it. */
  wait(fallback: PlaybackPosition): void;
  /** Shows a saved place, paused, unless there is a queue already. */
  restore(position: PlaybackPosition): void;
  /** Takes the queue as a refresh has changed it, without a break in the speech. */
  update(position: PlaybackPosition, news: PlaybackPosition | undefined): void;
  resume(): void;
  pause(): void;
  next(): void;
  previous(): void;
  /** Goes to a sentence of the current story, and keeps playing or paused. */
  seek(script: Script, sentence: number): void;
  /** Pauses and gives up the media session, but keeps the place. */
  stop(): void;
  close(): void;
  /** Says the current sentence again, in the voice that is now chosen. */
  restartSentence(): void;
  /** Speaks a sample through the same session, pausing whatever was playing. */
  preview(text: string, onError: (problem: VoiceProblem) => void): void;
};

/** The one state machine behind the screens, the lock screen and the car. */
export function createPlaylist(options: PlaylistOptions): Playlist {
  const { session, city, now } = options;
  const playback = observable(IDLE);
  const speaker = createSpeaker(options);
  let isPreviewing = false;
  /** Where each of the stories that have just failed was left. */
  let failures: Playback[] = [];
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
    onNews: (news) => start(news, cueText.somethingNew),
    onError: fail,
    onEnd: () => moveTo(playback.get().queue.length),
  });

  function change(changes: Partial<Playback>): void {
    const before = playback.get();
    const hasSound = before.state === "playing" || changes.state === "playing";
    playback.set({ ...before, ...changes, ...(hasSound && { playedAt: now() }) });
  }

  /** Every command ends here, so that the voice and the media session agree with the state. */
  function syncVoiceAndSession(opening: Opening = {}): void {
    const { state } = playback.get();
    isPreviewing = false;
    if (state === "idle") session.release();
    else if (state === "waiting") void session.play();
    else if (state === "paused" || state === "ended") session.pause(state);
    else narrator.start(opening);
  }

  /** A command within the same queue. */
  function applyCommand(changes: Partial<Playback>): void {
    change({ positionSec: narrator.stop(), problem: undefined, ...changes });
    syncVoiceAndSession();
  }

  /** A command that replaces the queue. */
  function loadQueue(
    position: PlaybackPosition,
    state: Playback["state"],
    opening?: Opening,
  ): void {
    forgetFailures();
    narrator.stop();
    playback.set({ playedAt: now(), ...position, state, problem: undefined });
    syncVoiceAndSession(opening);
  }

  function start(position: PlaybackPosition, cue?: string): void {
    const isNewTrip = !!cue || pauseLengthMs(position, now()) > NEW_TRIP_AFTER_MS;
    loadQueue(position, "loading", { cue, isNewTrip });
  }

  const close = (): void => loadQueue(IDLE, "idle");

  /** A move keeps playing or paused. It ends a wait, and after the end it plays again. */
  const stateAfterMove = (): Playback["state"] => {
    const { state } = playback.get();
    return state === "waiting" || state === "ended" ? "loading" : state;
  };

  function moveTo(index: number, state = stateAfterMove()): void {
    if (index < playback.get().queue.length) applyCommand({ ...STORY_START, index, state });
    else applyCommand({ state: "ended", progress: 1 });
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
      const { sentence, sentenceText, positionSec, progress, playsInFull } = failure;
      const index = queue.findIndex(({ id }) => id === currentStory(failure)?.id);
      return index < 0 ? [] : { index, sentence, sentenceText, positionSec, progress, playsInFull };
    });
    applyCommand({ ...first, state: "paused", problem });
  }

  function pause(): void {
    const current = playback.get();
    if (isPreviewing) return applyCommand({});
    if (!isPausable(current)) return;
    if (isStoryOver(current)) moveTo(current.index + 1, "paused");
    else applyCommand({ state: "paused" });
  }

  return {
    playback,
    start,
    pause,
    close,
    wait: (fallback) => loadQueue(fallback, "waiting"),

    restore(position) {
      if (playback.get().state !== "idle" || !currentStory(position)) return;
      change({ ...position, state: "paused" });
    },

    update(position, news) {
      if (news && playback.get().state === "waiting") return start(news);
      const isAllWithdrawn = currentStory(playback.get()) && !currentStory(position);
      if (isAllWithdrawn) close();
      else change({ ...position, news });
    },

    resume() {
      if (playback.get().state === "paused" && currentStory(playback.get())) start(playback.get());
    },

    next() {
      const current = playback.get();
      const { queue, index, sentence, problem } = current;
      if (!isUnderWay(current) || !currentStory(current)) return;
      if (sentence > 0 && !problem) options.onHeard(queue[index]);
      forgetFailures();
      // Silence after the last story would sound like a dead voice, so the closing words come first.
      if (index + 1 < queue.length || !isSpeaking(current)) moveTo(index + 1);
      else if (!isStoryOver(current)) applyCommand({ progress: 1 });
    },

    previous() {
      const { state, index } = playback.get();
      if (!currentStory(playback.get())) return;
      forgetFailures();
      const restarts = narrator.stop() > RESTART_AFTER_SECONDS || state === "ended";
      moveTo(restarts ? index : Math.max(0, index - 1));
    },

    seek(script, sentence) {
      if (!currentStory(playback.get())) return;
      forgetFailures();
      applyCommand({
        ...positionAt(script, sentence),
        state: stateAfterMove(),
        // Past the first sentence, Skip back restarts the story, however little has been spoken.
        positionSec: sentence > 1 ? RESTART_AFTER_SECONDS + 1 : 0,
        ...(options.isInBrief() && sentence >= script.briefLength && { playsInFull: true }),
      });
    },

    stop() {
      pause();
      session.release();
    },

    restartSentence() {
      if (isSpeaking(playback.get())) applyCommand({});
    },

    preview(text, onError) {
      pause();
      isPreviewing = true;
      session.show({ title: listenText.preview, subtitle: city.newsroom.name });
      speaker.start(() =>
        speaker.say(sayText(text, city), {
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
