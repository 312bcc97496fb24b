import type { ReactElement } from "react";
import { Text } from "react-native";

import { glyphOf, ICON_FONT, type IconName } from "@/constants/icons";
import { useColors } from "@/src/hooks/useColors";

type Props = { name: IconName; size?: number; color?: string };

/** Always decoration: the control around it carries the name. */
const Icon = ({ name, size = 26, color }: Props): ReactElement => {
  const { ink } = useColors();
  const style = { fontFamily: ICON_FONT, fontSize: size, lineHeight: size, color: color ?? ink };
  return (
    <Text aria-hidden allowFontScaling={false} selectable={false} style={style}>
      {glyphOf(name)}
    </Text>
  );
};

export default Icon;
