import Slider from "@react-native-community/slider";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { listenText } from "@/constants/strings/listening";
import { brand, TOUCH_TARGET } from "@/constants/theme";
import { useScreenReader } from "@/src/hooks/useScreenReader";

const STEPS: Record<string, number | undefined> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

type Props = {
  storyId: string | undefined;
  sentence: number;
  count: number;
  isPlaying: boolean;
  onSelect: (sentence: number) => void;
};

/**
 * Screen readers use the wrapping view, not the library's slider. The system would step that by a
 * percentage, and a listener needs steps of one sentence.
 */
const SentenceSlider = ({ storyId, sentence, count, isPlaying, onSelect }: Props): ReactElement => {
  // While a finger holds the thumb, the voice must not move it.
  const [held, setHeld] = useState<Pick<Props, "storyId" | "sentence">>();
  const last = count - 1;
  const isDisabled = last < 1;
  // A value that changed with each sentence would be announced over the voice.
  const isQuiet = useScreenReader() && isPlaying;

  function step(name: string): void {
    const target = sentence + (STEPS[name] ?? 0);
    if (target !== sentence && target >= 0 && target <= last) onSelect(target);
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={listenText.slider}
      aria-disabled={isDisabled}
      {...(!isQuiet && {
        "aria-valuemin": 0,
        "aria-valuemax": Math.max(last, 0),
        "aria-valuenow": sentence,
        "aria-valuetext": listenText.sliderValue(sentence, Math.max(last, 0)),
      })}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      {...{
        onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => step(nativeEvent.key),
      }}
    >
      <View aria-hidden>
        <Slider
          tapToSeek
          step={1}
          value={held?.sentence ?? sentence}
          maximumValue={Math.max(last, 1)}
          disabled={isDisabled}
          onSlidingStart={() => setHeld({ storyId, sentence })}
          onSlidingComplete={(value) => {
            setHeld(undefined);
            // The story can end under the finger, and the place was chosen in that one.
            if (held && held.storyId !== storyId) return;
            onSelect(Math.min(Math.round(value), last));
          }}
          thumbTintColor={brand.ink}
          minimumTrackTintColor={brand.ink}
          maximumTrackTintColor={brand.faint}
          style={styles.slider}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });

export default SentenceSlider;
