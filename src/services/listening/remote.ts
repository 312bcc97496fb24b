import { isActive, type Playlist } from "./playlist";
import type { RemoteCommands } from "./ports";

/** iOS reports a call twice, as a stopped output and as an interruption, in either order. */
const SAME_EVENT = 1000;

/** Buttons and interruptions. Speech resumes only if an interruption is what paused it. */
export function remoteCommands(playlist: Playlist, now: () => number): RemoteCommands {
  const { playback, play, next, previous, toggle, close } = playlist;
  let stoppedAt = -Infinity;
  let interruptedAt: number | undefined;

  function forget(): void {
    stoppedAt = -Infinity;
    interruptedAt = undefined;
  }

  playback.subscribe(() => playback.get().state !== "paused" && forget());

  return {
    play,
    next,
    previous,
    toggle,
    close,

    pause() {
      playlist.pause();
      forget();
    },

    interrupted() {
      if (!isActive(playback.get()) && now() - stoppedAt > SAME_EVENT) return;
      playlist.pause();
      interruptedAt = now();
    },

    interruptionEnded() {
      if (interruptedAt !== undefined) play();
    },

    outputStopped() {
      if (isActive(playback.get())) {
        playlist.pause();
        stoppedAt = now();
      } else if (interruptedAt !== undefined && now() - interruptedAt > SAME_EVENT) {
        // Unplugged during the call: resuming would speak from the loudspeaker.
        forget();
      }
    },
  };
}
