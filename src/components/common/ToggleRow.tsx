import type { ReactElement } from "react";
import { Platform, Pressable, type PressableProps, StyleSheet, Switch } from "react-native";

import { brand, GAP, TOUCH_TARGET } from "@/constants/theme";

import AppText from "./AppText";
import Card from "./Card";

/** Visible on the cards of both themes. */
const OFF_TRACK = "#8A8F9A";
/** White, as on iOS. By default Android and the web give it an accent that is not the app's. */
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
  // A tap anywhere on the row toggles it, but a screen reader is given only the switch.
  const rowPress: PressableProps = {
    accessible: false,
    tabIndex: -1,
    onPress: () => disabled || onChange(!value),
  };
  return (
    <Card style={styles.row}>
      <Pressable {...rowPress} style={StyleSheet.absoluteFill} />
      <Pressable {...rowPress} style={styles.labels}>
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
  labels: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: "center" },
});

export default ToggleRow;
