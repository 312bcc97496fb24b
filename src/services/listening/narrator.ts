import { cueText } from "@/constants/strings/listening";
import type { City } from "@/src/data/city/city";
import { nextCue } from "@/src/data/listening/nextCue";
import {
  isStoryOver,
  type PlaybackPosition,
  type QueuedStory,
  STORY_START,
} from "@/src/data/listening/playbackPosition";
import { findSentence, firstUnspoken, positionAt } from "@/src/data/listening/sentencePosition";
import { sayText, type Script } from "@/src/data/speech/script";

import type { Playback, PlaybackProblem } from "./playback";
import type { Speaker } from "./speaker";
import type { Voice } from "./types";

const AFTER_TITLE_MS = 500;
const BETWEEN_STORIES_MS = 700;

export type NarratorOptions = {
  speaker: Speaker;
  voice: Voice;
  city: City;
  now: () => number;
  readScript: (story: QueuedStory) => Promise<Script>;
  isInBrief: () => boolean;
  /** How many unheard stories Listen has to offer beyond this queue. */
  countMoreStories: () => number;
  getPlayback: () => Playback;
  change: (changes: Partial<Playback>) => void;
  onHeard: (story: QueuedStory) => void;
  /** A sentence of a body was spoken, so both the voice and the text are working. */
  onSentence: () => void;
  /** A replay has reached a sentence's end with news waiting. */
  onNews: (news: PlaybackPosition) => void;
  onError: (problem: PlaybackProblem) => void;
  onEnd: () => void;
};

export type Opening = {
  cue?: string;
  /** A new list, or a return after a long pause: the story is named before its sentence. */
  isNewTrip?: boolean;
};

export type Narrator = {
  /** Speaks from the current place to the end of the queue. */
  start(opening: Opening): void;
  /** Gives the seconds spoken in this story, pauses and cues excluded. */
  stop(): number;
};

/** The order in which things are said: title, body, and the cues that join one story to the next. */
export function createNarrator(options: NarratorOptions): Narrator {
  const { speaker, city, now, getPlayback, change, onError } = options;
  /** When `positionSec` was last brought up to date, while the story is being spoken. */
  let countingSince: number | undefined;
  let hasMentionedWebsite = false;
  /** The revision of the story that the script being spoken was made from. */
  let scriptRevision: string | undefined;

  const storyAt = (offset: number): QueuedStory =>
    getPlayback().queue[getPlayback().index + offset];

  function secondsSpoken(): number {
    const uncounted = countingSince === undefined ? 0 : now() - countingSince;
    return Math.round(getPlayback().positionSec * 1000 + uncounted) / 1000;
  }

  function showPlaying(): void {
    if (getPlayback().state !== "playing") change({ state: "playing" });
  }

  /** Every utterance starts here, so that new stories can replace a replay between any two. */
  function unlessNewsArrived(step: () => void): void {
    const { news } = getPlayback();
    if (news) options.onNews(news);
    else step();
  }

  function sayStoryText(text: string, onDone: () => void): void {
    const onStart = (): void => {
      countingSince ??= now();
      showPlaying();
    };
    unlessNewsArrived(() => speaker.say(text, { onStart, onDone, onError }));
  }

  /** A cue that fails is skipped. If the voice is broken, the next title fails and reports it. */
  function sayCue(cue: string | undefined, then: () => void): void {
    if (cue === undefined) return then();
    unlessNewsArrived(() =>
      speaker.say(cue, { onStart: showPlaying, onDone: then, onError: then }),
    );
  }

  /** The title needs no body, so the first words wait for neither the disk nor the network. */
  function sayTitle(): void {
    sayStoryText(sayText(storyAt(0).title, city), () => {
      if (getPlayback().sentence === 0) change({ sentence: 1, sentenceText: undefined });
      speaker.wait(AFTER_TITLE_MS, sayBody);
    });
  }

  function withScript(then: (script: Script) => void): void {
    scriptRevision = storyAt(0).revision;
    speaker.after(options.readScript(storyAt(0)), then, () => onError("text"));
  }

  function sayBody(): void {
    withScript((script) => saySentence(script, findSentence(script, getPlayback())));
  }

  function saySentence(script: Script, sentence: number, pauseBeforeMs = 0): void {
    if (sentence >= script.sentences.length) return endStory();
    const positionSec = secondsSpoken();
    countingSince &&= now();
    change({ ...positionAt(script, sentence), positionSec });
    speaker.wait(pauseBeforeMs, () =>
      sayStoryText(script.sentences[sentence].said, () => endSentence(script, sentence)),
    );
  }

  /** If the story was corrected meanwhile, the voice carries on in the new text. */
  function endSentence(script: Script, sentence: number): void {
    options.onSentence();
    const carryOn = (current: Script, next: number): void => {
      const isBrief = options.isInBrief() && !getPlayback().playsInFull;
      if (isBrief && next >= current.briefLength) endStory();
      else saySentence(current, next, script.sentences[sentence].pauseAfterMs);
    };
    if (storyAt(0).revision === scriptRevision) carryOn(script, sentence + 1);
    else withScript((corrected) => carryOn(corrected, firstUnspoken(corrected, script, sentence)));
  }

  function endStory(): void {
    options.onHeard(storyAt(0));
    change({ progress: 1 });
    const mentionsWebsite = storyAt(0).summaryOnly && !hasMentionedWebsite;
    if (mentionsWebsite) hasMentionedWebsite = true;
    sayCue(mentionsWebsite ? cueText.moreOnWebsite : undefined, () => {
      options.voice.prepare();
      speaker.wait(BETWEEN_STORIES_MS, sayNextOrClose);
    });
  }

  function sayNextOrClose(): void {
    if (storyAt(1)) return sayNextStory();
    const count = options.countMoreStories();
    // A story can still arrive while the closing words are being said.
    sayCue(count > 0 ? cueText.moreStories(count) : cueText.end, () =>
      unlessNewsArrived(storyAt(1) ? sayNextStory : options.onEnd),
    );
  }

  function sayNextStory(): void {
    countingSince = undefined;
    change({ ...STORY_START, index: getPlayback().index + 1 });
    sayCue(nextCue(storyAt(0), now(), city.timeZone), sayTitle);
  }

  return {
    start({ cue, isNewTrip }) {
      if (isNewTrip) hasMentionedWebsite = false;
      speaker.start(() =>
        sayCue(cue, () => {
          if (isStoryOver(getPlayback())) sayNextOrClose();
          else if (getPlayback().sentence === 0 || isNewTrip) sayTitle();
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
