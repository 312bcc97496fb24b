import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { HEADLINE_MAX_SCALE, textStyles, type Tone } from "@/constants/theme";
import { useColors } from "@/src/hooks/useColors";
import { SYSTEM_SCALES_TEXT, useFontScale } from "@/src/hooks/useFontScale";

type Kind = keyof typeof textStyles;
type Props = TextProps & { kind?: Kind; tone?: Tone; color?: string; maxScale?: number };

/** Text that is already large grows less, so that a long word still fits a small screen. */
const MAX_SCALES: Partial<Record<Kind, number>> = {
  title: 1.2,
  figure: 1.2,
  action: 1.5,
  lead: 1.6,
  headline: HEADLINE_MAX_SCALE,
};

const AppText = ({
  kind = "body",
  tone = "ink",
  color,
  maxScale,
  style,
  ...rest
}: Props): ReactElement => {
  const colors = useColors();
  const fontScale = useFontScale();
  const limit = maxScale ?? MAX_SCALES[kind];
  const scale = SYSTEM_SCALES_TEXT ? 1 : Math.min(fontScale, limit ?? Infinity);
  const base = textStyles[kind];
  const scaledStyle = {
    color: color ?? colors[tone],
    fontSize: base.fontSize * scale,
    lineHeight: base.lineHeight * scale,
  };
  return <Text maxFontSizeMultiplier={limit} style={[base, scaledStyle, style]} {...rest} />;
};

export default AppText;
