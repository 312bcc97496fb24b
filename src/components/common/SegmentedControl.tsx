import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/theme";
import { useColors } from "@/src/hooks/useColors";
import { useHasLargeText } from "@/src/hooks/useHasLargeText";
import type { ChoiceProps } from "@/src/types/choices";

import AppText from "./AppText";
import Touchable from "./Touchable";

/** The most letters that four options can have and still fit across a small phone. */
const LETTERS_ACROSS = 20;

/** Its options wrap when the text is large. */
const SegmentedControl = <T,>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement => {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const letters = options.map((option) => option.label).join("").length;
  // Plain wrapping would leave the fourth option alone on its line.
  const isTwoByTwo = options.length === 4 && (hasLargeText || letters > LETTERS_ACROSS);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.track }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              isTwoByTwo && styles.half,
              { borderColor: colors.track },
              chosen && { backgroundColor: colors.selected },
            ]}
          >
            <AppText kind={chosen ? "strong" : "body"}>{option.label}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS },
  option: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: 8,
    borderWidth: 3,
    borderRadius: RADIUS,
  },
  half: { minWidth: "50%" },
});

export default SegmentedControl;
