import { isActive, type Playlist } from "./playlist";
import type { RemoteCommands } from "./ports";

/** iOS reports a call twice, as a stopped output and as an interruption, in either order. */
const SAME_EVENT_MS = 1000;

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
      const lastPaused = Math.max(stoppedAt, interruptedAt ?? -Infinity);
      const isCause = isActive(playback.get()) || now() - lastPaused <= SAME_EVENT_MS;
      playlist.pause();
      // iOS never ends some interruptions, and a later call must not resume on their behalf.
      interruptedAt = isCause ? now() : undefined;
    },

    interruptionEnded() {
      if (interruptedAt !== undefined) play();
    },

    outputStopped() {
      const wasActive = isActive(playback.get());
      playlist.pause();
      if (wasActive) {
        stoppedAt = now();
      } else if (interruptedAt !== undefined && now() - interruptedAt > SAME_EVENT_MS) {
        // Unplugged during the call: resuming would speak from the loudspeaker.
        forget();
      }
    },
  };
}
