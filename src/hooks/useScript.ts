import { skipToken, useQuery } from "@tanstack/react-query";

import { findSentence } from "@/src/data/listening/sentencePosition";
import type { Script } from "@/src/data/speech/script";
import { readScript } from "@/src/services/listening/listening";

import { usePlayer } from "./usePlayer";

/** The current story's script, once it has been read, and the sentence that the voice is at. */
export function useScript(): { script?: Script; sentence: number } {
  const { story, playback } = usePlayer();
  const { data: script } = useQuery({
    // A correction changes the story's revision, and Retry clears the problem: both read it again.
    queryKey: ["script", story, playback.problem === "text"],
    queryFn: story ? () => readScript(story) : skipToken,
    structuralSharing: false,
    gcTime: 0,
  });
  const last = (script?.sentences.length ?? 1) - 1;
  return { script, sentence: script ? Math.min(findSentence(script, playback), last) : 0 };
}
