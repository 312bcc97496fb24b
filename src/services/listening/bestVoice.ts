import type { Voice } from "expo-speech";

import type { Accent } from "@/src/data/settings/settings";

/** A browser gives both fields. On Android, our patch to expo-speech gives `isDefault`. */
type ListedVoice = Voice & { isDefault?: boolean; localService?: boolean };

/** Apple's joke voices, such as Bubbles, and its robotic Eloquence set. */
const NOVELTY_VOICE = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;

/** Higher is better. iOS reports a Premium voice's quality as "Default", so its id is read. */
function rankOf({ identifier, quality, isDefault }: ListedVoice): number {
  if (isDefault) return 3;
  if (identifier.includes(".premium.")) return 2;
  return identifier.includes(".enhanced.") || quality === "Enhanced" ? 1 : 0;
}

/** Never a network voice, which would send the story away. Android's list has no order of its own. */
const englishVoices = (voices: ListedVoice[]): ListedVoice[] =>
  voices
    .filter(({ language }) => /^en(?![a-z])/i.test(language))
    .filter(
      ({ identifier, localService }) => localService !== false && !NOVELTY_VOICE.test(identifier),
    )
    .sort((a, b) => rankOf(b) - rankOf(a) || (a.name < b.name ? -1 : 1));

/** The resident's own choice in the system's settings if it has the accent, else the best quality. */
export function bestVoice(voices: ListedVoice[], accent: Accent): Voice | undefined {
  const accentPattern = new RegExp(`^en[-_]${accent}\\b`, "i");
  return englishVoices(voices).find(({ language }) => accentPattern.test(language));
}

/** The voice to speak with: the default English one stands in for an accent that is missing. */
export function voiceFor(voices: ListedVoice[], accent: Accent): Voice | undefined {
  const english = englishVoices(voices);
  return (
    bestVoice(english, accent) ??
    english.find(({ isDefault }) => isDefault) ??
    bestVoice(english, "us") ??
    english[0]
  );
}
