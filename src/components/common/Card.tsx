import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { GUTTER, RADIUS } from "@/constants/theme";
import { useColors } from "@/src/hooks/useColors";

const Card = ({ style, ...rest }: ViewProps): ReactElement => (
  <View style={[styles.card, { backgroundColor: useColors().card }, style]} {...rest} />
);

const styles = StyleSheet.create({ card: { borderRadius: RADIUS, padding: GUTTER, gap: 6 } });

export default Card;
