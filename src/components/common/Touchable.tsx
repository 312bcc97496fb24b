import type { ReactElement } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { TOUCH_TARGET } from "@/constants/theme";

type Props = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
  /**
   * The accessible name of a control that shows other text too; make that text `aria-hidden`. It is
   * not set in a browser, where voice control expects a label to hold all the visible text.
   */
  shortName?: string;
};

/** Every control: large enough for a thumb, and it shows that it was pressed. */
const Touchable = ({ style, shortName, ...rest }: Props): ReactElement => (
  <Pressable
    role="button"
    aria-label={Platform.OS === "web" ? undefined : shortName}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center" },
  pressed: { opacity: 0.6 },
});

export default Touchable;
