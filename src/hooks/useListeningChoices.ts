import { useEffect } from "react";

import { listenText } from "@/constants/strings/listening";
import {
  type Accent,
  ACCENTS,
  PLAYLIST_LENGTHS,
  type Settings,
  type Speed,
  SPEEDS,
} from "@/src/data/settings/settings";
import { changeVoice } from "@/src/services/listening/listening";
import { installedAccents, loadVoices } from "@/src/services/listening/voice";
import { changeSettings } from "@/src/services/settings/settings";
import type { ChoiceProps } from "@/src/types/choices";

import { useObservable } from "./useObservable";
import { useSettings } from "./useSettings";

type ListeningChoices = {
  accent: ChoiceProps<Accent>;
  speed: ChoiceProps<Speed>;
  inBrief: ChoiceProps<boolean>;
  playlistLength: ChoiceProps<Settings["playlistLength"]>;
  someMissing: boolean;
};

/** The controls of the player and of Listening settings. */
export function useListeningChoices(): ListeningChoices {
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
    inBrief: {
      label: listenText.storyLength,
      value: settings.inBrief,
      onChange: (inBrief) => void changeSettings({ inBrief }),
      options: [
        { value: false, label: listenText.inFull },
        { value: true, label: listenText.inBrief },
      ],
    },
    playlistLength: {
      label: listenText.playlistLength,
      value: settings.playlistLength,
      onChange: (playlistLength) => void changeSettings({ playlistLength }),
      options: PLAYLIST_LENGTHS.map((value) => ({ value, label: listenText.stories(value) })),
    },
  };
}
