import type { ReactElement } from "react";
import { Platform, Pressable, type PressableProps, StyleSheet, Switch } from "react-native";

import { brand, GAP, TOUCH_TARGET } from "@/constants/theme";

import AppText from "./AppText";
import Card from "./Card";

/** Visible on the cards of both themes. */
const OFF_TRACK = "#8A8F9A";
/** White, as on iOS. Left alone, the others colour it with an accent that is not the app's. */
const THUMB = Platform.select<object>({
  android: { thumbColor: brand.ink },
  web: { activeThumbColor: brand.ink },
});

type Props = {
  label: string;
  details?: string[];
  value: boolean;
  disabled?: boolean;
  onChange: (on: boolean) => void;
};

const ToggleRow = ({ label, details = [], value, disabled, onChange }: Props): ReactElement => {
  // The words and the room around the switch are larger targets for it. It alone is the control.
  const target: PressableProps = {
    accessible: false,
    tabIndex: -1,
    onPress: () => disabled || onChange(!value),
  };
  return (
    <Card style={styles.row}>
      <Pressable {...target} style={StyleSheet.absoluteFill} />
      <Pressable {...target} style={styles.words}>
        <AppText kind="row" maxScale={1.6}>
          {label}
        </AppText>
        {details.map((detail) => (
          <AppText key={detail} kind="caption" tone="soft">
            {detail}
          </AppText>
        ))}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ true: brand.fill, false: OFF_TRACK }}
        {...THUMB}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP, paddingVertical: 10 },
  words: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: "center" },
});

export default ToggleRow;
