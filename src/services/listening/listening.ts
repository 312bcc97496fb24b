// The listening service, wired to this phone's voice, media session and storage.
import { listenText } from "@/constants/strings/listening";

import { articleRepository, city, database, now, refresher } from "../app/environment";
import { showToast } from "../app/toast";
import { markStory } from "../news/storyMarks";
import { changeSettings } from "../settings/settings";
import { createListeningService } from "./listeningService";
import { connectRemote, mediaSession } from "./mediaSession";
import type { VoiceChoice } from "./types";
import { deviceVoice } from "./voice";

export const {
  playlist,
  commands,
  listen,
  listenFrom,
  listenToLatest,
  readScript,
  restorePosition,
} = createListeningService({
  city,
  voice: deviceVoice,
  session: mediaSession,
  database,
  articleRepository,
  refresher,
  now,
  markHeard: (id) => markStory(id, "heard"),
});

/** Called at the entry file's module scope. */
export const registerListening = (): void => connectRemote(commands);

export async function changeVoice(change: Partial<VoiceChoice>): Promise<void> {
  await changeSettings(change);
  playlist.restartSentence();
}

export const previewVoice = (): void =>
  playlist.preview(listenText.previewWords(city.name), (problem) =>
    showToast(listenText.problems[problem]),
  );
