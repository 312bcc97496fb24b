// Turns a story into the sentences that are spoken, each as written and as said. See docs/speech.md.
import { newsText } from "@/constants/strings/news";

import type { City } from "../city/city";
import { sentencesOf } from "../text/sentences";
import { countWords, cutPoint, hasWords, joinParts, shorten } from "../text/text";
import { briefSentences, type ScriptBody, type ScriptStory, spokenParagraphs } from "./paragraphs";
import { findDateline } from "./printStyle/datelines";
import { sayPrintStyle } from "./printStyle/printStyle";
import { respell } from "./pronunciations";
import { withoutUnspoken } from "./unspoken";
import { withoutCommands } from "./voiceCommands";

export type Sentence = {
  /** What the player shows. */
  written: string;
  /** What the voice is given. It is never empty, nor over `MAX_SAID_LENGTH`. */
  said: string;
  /** The title is paragraph 0. */
  paragraph: number;
  isHeading: boolean;
  pauseAfterMs: number;
};

export type Script = {
  /** The first is the title. */
  sentences: Sentence[];
  /** How many of them In brief plays. */
  briefLength: number;
};

type ScriptCity = Pick<City, "name" | "pronunciations">;
type Wording = Pick<Sentence, "written" | "said">;

/** Android's engine refuses a longer utterance. */
export const MAX_SAID_LENGTH = 3000;

/** A shorter sentence can be too long only through an absurd pronunciation, which is then cut. */
const SHORTEST_TO_SPLIT = 100;

const AFTER_TITLE_MS = 500;
const BETWEEN_PARAGRAPHS_MS = 250;
const AROUND_HEADING_MS = 600;

/** Commands are removed last, so that a pronunciation cannot bring one in. */
const say = (text: string, city: ScriptCity): string =>
  withoutCommands(respell(sayPrintStyle(text), city.pronunciations));

/** One piece of text for the voice: a title, a cue or the voice preview. */
export const sayText = (text: string, city: ScriptCity): string =>
  shorten(say(withoutUnspoken(text), city), MAX_SAID_LENGTH) || newsText.untitled;

/** A dateline is said as its place alone, and the city's own is left out. */
function sayOpening(written: string, city: ScriptCity, isRoundup: boolean): string {
  const dateline = findDateline(written);
  if (!dateline) return say(written, city);
  const { place, rest } = dateline;
  const isCity = place.toLowerCase() === city.name.split(",")[0].toLowerCase();
  const isSaid = place !== "" && (isRoundup || !isCity);
  return joinParts([isSaid && say(place, city).replace(/\.?$/, "."), say(rest, city)], " ");
}

/** A sentence is one utterance, unless it is too long for the voice or has nothing to say. */
function utterancesOf(written: string, sayPiece: (text: string) => string): Wording[] {
  const said = written.length > MAX_SAID_LENGTH ? undefined : sayPiece(written);
  if (said === "") return [];
  if (
    said !== undefined &&
    (said.length <= MAX_SAID_LENGTH || written.length < SHORTEST_TO_SPLIT)
  ) {
    return [{ written, said: shorten(said, MAX_SAID_LENGTH) }];
  }
  const middle = cutPoint(written, Math.ceil(written.length / 2));
  return [written.slice(0, middle), written.slice(middle).trimStart()].flatMap((half) =>
    utterancesOf(half, sayPiece),
  );
}

function pauseBetweenMs(sentence: Sentence, next: Sentence | undefined): number {
  if (sentence.paragraph === 0) return AFTER_TITLE_MS;
  if (!next || next.paragraph === sentence.paragraph) return 0;
  return sentence.isHeading || next.isHeading ? AROUND_HEADING_MS : BETWEEN_PARAGRAPHS_MS;
}

export function storyScript(story: ScriptStory, body: ScriptBody, city: ScriptCity): Script {
  const paragraphs = spokenParagraphs(story, body)
    .map(({ text, kind }) => ({ text: withoutUnspoken(text), kind }))
    .filter(({ text }) => hasWords(text));
  // With news from several places, the city's own name is needed to tell its item from the others.
  const isRoundup = paragraphs.filter(({ text }) => findDateline(text)).length > 1;

  const title = {
    written: withoutUnspoken(story.title) || story.title,
    said: sayText(story.title, city),
  };
  const sentences: Sentence[] = [{ ...title, paragraph: 0, isHeading: false, pauseAfterMs: 0 }];
  let briefLength = 1;
  let leftInBrief = briefSentences(paragraphs).length;
  paragraphs.forEach(({ text, kind }, index) => {
    sentencesOf(text).forEach((sentence, place) => {
      const sayPiece = (piece: string): string =>
        place === 0 ? sayOpening(piece, city, isRoundup) : say(piece, city);
      for (const { written, said } of utterancesOf(sentence, sayPiece)) {
        sentences.push({
          written,
          said,
          paragraph: index + 1,
          isHeading: kind === "heading",
          pauseAfterMs: 0,
        });
      }
      if (leftInBrief-- > 0) briefLength = sentences.length;
    });
  });
  sentences.forEach((sentence, index) => {
    sentence.pauseAfterMs = pauseBetweenMs(sentence, sentences[index + 1]);
  });
  return { sentences, briefLength };
}

/** For the minutes on the Listen card. It runs as each story is cleaned, so it builds no script. */
export function countSpokenWords(
  story: ScriptStory,
  body: ScriptBody,
): { wordCount: number; briefWordCount: number } {
  const paragraphs = spokenParagraphs(story, body);
  const countWithTitle = (texts: string[]): number =>
    countWords(joinParts([story.title, ...texts], " "));
  return {
    wordCount: countWithTitle(paragraphs.map(({ text }) => text)),
    briefWordCount: countWithTitle(briefSentences(paragraphs)),
  };
}
