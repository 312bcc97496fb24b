import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/theme";
import { useColors } from "@/src/hooks/useColors";

import AppText from "./AppText";
import Touch from "./Touch";

export type Option<T> = { value: T; label: string };
export type ChoiceProps<T> = {
  label: string;
  options: Option<T>[];
  value: T;
  onChange: (value: T) => void;
};

/** One of a few, side by side. They wrap when the text is large. */
const Choices = <T,>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement => {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.track }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              { borderColor: colors.track },
              chosen && { backgroundColor: colors.selected },
            ]}
          >
            <AppText kind={chosen ? "strong" : "body"}>{option.label}</AppText>
          </Touch>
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
});

export default Choices;
