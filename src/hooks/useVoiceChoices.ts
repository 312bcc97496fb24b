import { useEffect } from "react";

import { listenText } from "@/constants/strings/listening";
import { type Accent, ACCENTS, type Speed, SPEEDS } from "@/src/data/settings/settings";
import { changeVoice } from "@/src/services/listening/listening";
import { installedAccents, loadVoices } from "@/src/services/listening/voice";
import type { ChoiceProps } from "@/src/types/choices";

import { useObservable } from "./useObservable";
import { useSettings } from "./useSettings";

type VoiceChoices = {
  accent: ChoiceProps<Accent>;
  speed: ChoiceProps<Speed>;
  someMissing: boolean;
};

/** The accent and speed controls, for the player and for Listening settings. */
export function useVoiceChoices(): VoiceChoices {
  const settings = useSettings();
  const installed = useObservable(installedAccents);
  useEffect(() => void loadVoices(), []);
  const missing = (accent: Accent): boolean => !!installed && !installed.includes(accent);
  return {
    someMissing: ACCENTS.some(missing),
    accent: {
      label: listenText.accent,
      value: settings.accent,
      onChange: (accent) => void changeVoice({ accent }),
      options: ACCENTS.map((value) => {
        const name = listenText.accents[value];
        return { value, label: missing(value) ? listenText.notInstalled(name) : name };
      }),
    },
    speed: {
      label: listenText.speed,
      value: settings.speed,
      onChange: (speed) => void changeVoice({ speed }),
      options: SPEEDS.map((value) => ({ value, label: listenText.times(value) })),
    },
  };
}
