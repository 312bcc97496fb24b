import { withTimeout } from "@/src/data/time/withTimeout";

import type { MediaSession, Utterance, Voice, VoiceChoice } from "./types";

/** A media session that is slow to start must not keep the listener waiting. */
const SESSION_WAIT_MS = 1500;

export type SpeakerOptions = {
  voice: Voice;
  session: MediaSession;
  /** Never rejects. */
  readVoice: () => Promise<VoiceChoice>;
  onStopped: () => void;
};

type Callbacks = Pick<Utterance, "onStart" | "onDone" | "onError">;

/** Does one thing at a time. Each call, including `stop`, cancels earlier calls' callbacks. */
export type Speaker = {
  /** Takes the session and reads the chosen voice, after which it can `say`. */
  start(then: () => void): void;
  say(text: string, callbacks: Callbacks): void;
  wait(milliseconds: number, then: () => void): void;
  after<T>(work: Promise<T>, then: (value: T) => void, onError: () => void): void;
  stop(): void;
};

export function createSpeaker({ voice, session, readVoice, onStopped }: SpeakerOptions): Speaker {
  let currentTurn = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let choice: VoiceChoice;

  /** Begins a turn. Gives a wrapper for callbacks that must do nothing once the turn is over. */
  function beginTurn() {
    const thisTurn = ++currentTurn;
    clearTimeout(timer);
    return <Args extends unknown[]>(callback: (...args: Args) => void) =>
      (...args: Args): void => {
        if (thisTurn === currentTurn) callback(...args);
      };
  }

  return {
    start(then) {
      const ifCurrent = beginTurn();
      voice.prepare();
      void Promise.all([readVoice(), withTimeout(SESSION_WAIT_MS, session.play())]).then(
        ifCurrent(([chosen]) => {
          choice = chosen;
          then();
        }),
      );
    },

    say(text, { onStart, onDone, onError }) {
      const ifCurrent = beginTurn();
      voice.speak({
        ...choice,
        text,
        onStart: ifCurrent(onStart),
        onDone: ifCurrent(onDone),
        onStopped: ifCurrent(onStopped),
        onError: ifCurrent(onError),
      });
    },

    wait(milliseconds, then) {
      beginTurn();
      // Even a timer of 0 would wait for the next frame.
      if (milliseconds === 0) then();
      else timer = setTimeout(then, milliseconds);
    },

    after(work, then, onError) {
      const ifCurrent = beginTurn();
      work.then(ifCurrent(then), ifCurrent(onError));
    },

    stop() {
      beginTurn();
      voice.stop();
    },
  };
}
