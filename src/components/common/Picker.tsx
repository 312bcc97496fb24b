import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { brand, GUTTER, RADIUS } from "@/constants/theme";
import { useColors } from "@/src/hooks/useColors";
import type { ChoiceProps } from "@/src/types/choices";

import AppText from "./AppText";
import Icon from "./Icon";
import Sheet from "./Sheet";
import Touchable from "./Touchable";

export const OptionList = <T,>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement => {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.list, { backgroundColor: colors.card }]}
    >
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.option}
        >
          <AppText style={styles.label}>{option.label}</AppText>
          {option.value === value && <Icon name="check" color={colors.news} />}
        </Touchable>
      ))}
    </View>
  );
};

/** A button that opens its options in a sheet. `onBrand` styles it for the player's background. */
const Picker = <T,>({
  onBrand,
  ...choice
}: ChoiceProps<T> & { onBrand?: boolean }): ReactElement => {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const shown = choice.options.find(({ value }) => value === choice.value)?.label ?? "";
  const color = onBrand ? brand.ink : undefined;
  return (
    <>
      <Touchable
        aria-label={`${choice.label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[
          styles.button,
          onBrand ? styles.outlined : [styles.filled, { backgroundColor: colors.card }],
        ]}
      >
        <AppText kind="caption" tone="soft" color={color}>
          {choice.label}
        </AppText>
        <AppText kind="strong" color={color}>
          {shown}
        </AppText>
      </Touchable>
      {open && (
        <Sheet title={choice.label} onClose={() => setOpen(false)}>
          <OptionList
            {...choice}
            onChange={(value) => {
              setOpen(false);
              choice.onChange(value);
            }}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    maxWidth: "100%",
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  filled: { minWidth: 130, paddingHorizontal: 14 },
  outlined: { minWidth: 92, paddingHorizontal: 12, borderWidth: 1, borderColor: brand.faint },
  list: { borderRadius: RADIUS, paddingVertical: 4 },
  option: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  label: { flex: 1 },
});

export default Picker;
