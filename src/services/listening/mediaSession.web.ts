import { Asset } from "expo-asset";

import silence from "@/assets/silence.m4a";

import type { MediaSession, NowPlaying, RemoteCommands } from "./types";

// A browser shows its media controls only while an element plays, and speech is not one.
let track: HTMLAudioElement | undefined;
let story: NowPlaying | undefined;

function report(state: MediaSessionPlaybackState): void {
  if (navigator.mediaSession) navigator.mediaSession.playbackState = state;
}

function showStory(): void {
  if (!navigator.mediaSession || !track || !story) return;
  const { title, subtitle, artwork } = story;
  const shown = navigator.mediaSession.metadata;
  if (shown?.title === title && shown.artist === subtitle) return;
  const pictures = artwork ? [{ src: artwork }] : [];
  navigator.mediaSession.metadata = new MediaMetadata({
    title,
    artist: subtitle,
    artwork: pictures,
  });
}

export const mediaSession: MediaSession = {
  show(next) {
    story = next;
    showStory();
  },

  play() {
    track ??= Object.assign(new Audio(Asset.fromModule(silence).uri), { loop: true });
    track.play().catch(() => undefined);
    showStory();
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

export function connectRemote({ play, pause, next, previous, stop }: RemoteCommands): void {
  const handlers = { play, pause, nexttrack: next, previoustrack: previous, stop };
  for (const [action, handler] of Object.entries(handlers)) {
    navigator.mediaSession?.setActionHandler(action as MediaSessionAction, () => handler());
  }
  // Speech would otherwise run on after the page has gone, or be cut off and count as a failure.
  window.addEventListener("pagehide", () => pause());
}
