import { Asset } from "expo-asset";

import silence from "@/assets/silence.m4a";

import type { MediaSession, RemoteCommands } from "./ports";

// A browser shows its media controls only while an element plays, and speech is not one.
let track: HTMLAudioElement | undefined;

function report(state: MediaSessionPlaybackState): void {
  if (navigator.mediaSession) navigator.mediaSession.playbackState = state;
}

export const mediaSession: MediaSession = {
  show({ title, subtitle, artwork }) {
    if (!navigator.mediaSession) return;
    const pictures = artwork ? [{ src: artwork }] : [];
    navigator.mediaSession.metadata = new MediaMetadata({
      title,
      artist: subtitle,
      artwork: pictures,
    });
  },

  play() {
    track ??= Object.assign(new Audio(Asset.fromModule(silence).uri), { loop: true });
    track.play().catch(() => undefined);
    report("playing");
    return Promise.resolve();
  },

  pause() {
    track?.pause();
    report("paused");
  },

  release() {
    track?.pause();
    track?.removeAttribute("src");
    track?.load();
    track = undefined;
    if (navigator.mediaSession) navigator.mediaSession.metadata = null;
    report("none");
  },
};

export function connectRemote({ play, pause, next, previous, close }: RemoteCommands): void {
  const handlers = { play, pause, nexttrack: next, previoustrack: previous, stop: close };
  for (const [action, handler] of Object.entries(handlers)) {
    navigator.mediaSession?.setActionHandler(action as MediaSessionAction, () => handler());
  }
  // Speech would otherwise run on after the page has gone.
  window.addEventListener("pagehide", () => window.speechSynthesis?.cancel());
}
