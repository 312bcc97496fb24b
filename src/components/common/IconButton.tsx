import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";

import Icon from "./Icon";
import Touchable from "./Touchable";

type Props = ComponentProps<typeof Icon> & { label: string; onPress: () => void };

const IconButton = ({ label, onPress, ...icon }: Props): ReactElement => (
  <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
    <Icon {...icon} />
  </Touchable>
);

const styles = StyleSheet.create({ button: { alignItems: "center" } });

export default IconButton;
