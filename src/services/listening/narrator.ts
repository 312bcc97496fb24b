import { cueText } from "@/constants/strings/listening";
import { nextCue } from "@/src/data/listening/nextCue";
import {
  findSentence,
  isStoryOver,
  type QueuedStory,
  STORY_START,
} from "@/src/data/listening/playbackPosition";
import { speechChunks } from "@/src/data/news/speech";

import type { Playback, PlaybackProblem } from "./playback";
import type { Voice } from "./ports";
import type { Speaker } from "./speaker";

const AFTER_TITLE_MS = 500;
const BETWEEN_STORIES_MS = 700;

export type NarratorOptions = {
  speaker: Speaker;
  voice: Voice;
  timeZone: string;
  now: () => number;
  readProse: (story: QueuedStory) => Promise<string>;
  getPlayback: () => Playback;
  change: (changes: Partial<Playback>) => void;
  onHeard: (story: QueuedStory) => void;
  /** A sentence of a body was spoken, so both the voice and the text are working. */
  onSentence: () => void;
  onError: (problem: PlaybackProblem) => void;
  onEnd: () => void;
};

export type Opening = { cue?: string; repeatTitle?: boolean };

export type Narrator = {
  /** Speaks from the current place to the end of the queue. */
  start(opening: Opening): void;
  /** Gives the seconds spoken in this story, pauses and cues excluded. */
  stop(): number;
};

/** The order in which things are said: title, body, and the cues that join one story to the next. */
export function createNarrator(options: NarratorOptions): Narrator {
  const { speaker, now, getPlayback, change, onError } = options;
  /** When `positionSec` was last brought up to date, while the story is being spoken. */
  let countingSince: number | undefined;

  const storyAt = (offset: number): QueuedStory =>
    getPlayback().queue[getPlayback().index + offset];

  function secondsSpoken(): number {
    const uncounted = countingSince === undefined ? 0 : now() - countingSince;
    return Math.round(getPlayback().positionSec * 1000 + uncounted) / 1000;
  }

  function showPlaying(): void {
    if (getPlayback().state !== "playing") change({ state: "playing" });
  }

  function sayStoryText(text: string, onDone: () => void): void {
    const onStart = (): void => {
      countingSince ??= now();
      showPlaying();
    };
    speaker.say(text, { onStart, onDone, onError });
  }

  /** A cue that fails is no story's failure: the title after it will show if the voice is dead. */
  function sayCue(cue: string | undefined, then: () => void): void {
    if (cue === undefined) return then();
    speaker.say(cue, { onStart: showPlaying, onDone: then, onError: then });
  }

  /** The title needs no body, so the first words wait for neither the disk nor the network. */
  function sayTitle(): void {
    const { title } = storyAt(0);
    sayStoryText(speechChunks(title, "")[0], () => {
      if (getPlayback().sentence === 0) change({ sentence: 1 });
      speaker.wait(AFTER_TITLE_MS, sayBody);
    });
  }

  function sayBody(): void {
    const story = storyAt(0);
    speaker.after(
      options.readProse(story).then((prose) => speechChunks(story.title, prose)),
      (chunks) => saySentence(chunks, findSentence(chunks, getPlayback())),
      () => onError("text"),
    );
  }

  function saySentence(chunks: string[], sentence: number): void {
    if (sentence >= chunks.length) {
      options.onHeard(storyAt(0));
      change({ progress: 1 });
      return sayEnding();
    }
    const positionSec = secondsSpoken();
    countingSince &&= now();
    const sentenceText = chunks[sentence];
    change({ sentence, sentenceText, positionSec, progress: sentence / chunks.length });
    sayStoryText(sentenceText, () => {
      options.onSentence();
      saySentence(chunks, sentence + 1);
    });
  }

  function sayEnding(): void {
    sayCue(storyAt(0).summaryOnly ? cueText.moreOnWebsite : undefined, () => {
      options.voice.prepare();
      speaker.wait(BETWEEN_STORIES_MS, () => {
        if (storyAt(1)) return sayNextStory();
        // A story can still arrive while this is being said.
        sayCue(cueText.end, () => (storyAt(1) ? sayNextStory() : options.onEnd()));
      });
    });
  }

  function sayNextStory(): void {
    countingSince = undefined;
    change({ ...STORY_START, index: getPlayback().index + 1 });
    sayCue(nextCue(storyAt(0), now(), options.timeZone), sayTitle);
  }

  return {
    start({ cue, repeatTitle }) {
      speaker.start(() =>
        sayCue(cue, () => {
          if (isStoryOver(getPlayback())) sayEnding();
          else if (getPlayback().sentence === 0 || repeatTitle) sayTitle();
          else sayBody();
        }),
      );
    },

    stop() {
      const seconds = secondsSpoken();
      countingSince = undefined;
      speaker.stop();
      return seconds;
    },
  };
}
