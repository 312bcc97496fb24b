import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { brand, GAP, RADIUS } from "@/constants/theme";
import { useColors } from "@/src/hooks/useColors";

import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

type Props = { label: string; icon: IconName; onPress: () => void; main?: boolean };

/** A large row with the label left and the icon right. `main` highlights the main action. */
const ActionRow = ({ label, icon, onPress, main }: Props): ReactElement => {
  const colors = useColors();
  const color = main ? brand.ink : colors.ink;
  const fill = { backgroundColor: main ? brand.fill : colors.card };
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.row, fill]}>
      <AppText kind="row" color={color} maxScale={1.7} style={styles.label}>
        {label}
      </AppText>
      <Icon name={icon} color={color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP, padding: 20, borderRadius: RADIUS },
  label: { flex: 1 },
});

export default ActionRow;
