import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { TOUCH_TARGET } from "@/constants/theme";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** Every control: large enough for a thumb, and it shows that it was pressed. */
const Touch = ({ style, ...rest }: Props): ReactElement => (
  <Pressable
    role="button"
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center" },
  pressed: { opacity: 0.6 },
});

export default Touch;
