import type { ReactElement, Ref } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps } from "react-native";

import { RADIUS, TOUCH_TARGET } from "@/constants/theme";
import { useColors } from "@/src/hooks/useColors";
import { SYSTEM_SCALES_TEXT, useFontScale } from "@/src/hooks/useFontScale";

import AnnouncedText from "./AnnouncedText";

/** A phone's multiline field grows with its text. A browser's must be told to. */
const GROW_WITH_TEXT = Platform.select<object>({ web: { fieldSizing: "content" } });

type Props = TextInputProps & {
  label: string;
  error?: string;
  tall?: boolean;
  ref?: Ref<TextInput>;
};

const TextField = ({ label, error, tall, ...input }: Props): ReactElement => {
  const colors = useColors();
  const fontScale = useFontScale();
  const themedStyle = {
    color: colors.ink,
    backgroundColor: colors.card,
    borderColor: error ? colors.trending : colors.line,
    fontSize: 17 * (SYSTEM_SCALES_TEXT ? 1 : fontScale),
  };
  return (
    <>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.soft}
        style={[styles.input, input.multiline && GROW_WITH_TEXT, tall && styles.tall, themedStyle]}
        {...input}
      />
      {error && <AnnouncedText tone="trending">{error}</AnnouncedText>}
    </>
  );
};

const styles = StyleSheet.create({
  input: { minHeight: TOUCH_TARGET, padding: 12, borderRadius: RADIUS, borderWidth: 1 },
  tall: { minHeight: 120, textAlignVertical: "top" },
});

export default TextField;
