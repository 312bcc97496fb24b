import { HStack, Image, Link, RoundedRectangle, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  aspectRatio,
  clipShape,
  containerBackground,
  dynamicTypeSize,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  multilineTextAlignment,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ComponentProps, ReactElement } from "react";

import type { Tone } from "@/constants/theme";

import type { Align, FaceIcon, FaceNode, StackNode } from "../faces/face";
import type { IosPayload, IosProps } from "./iosProps";

/**
 * Draws any face with SwiftUI. Babel turns this function into text that runs alone inside the
 * widget extension, so it can use nothing from outside itself but the imports above.
 */
export function iosLayout(props: IosProps, environment: WidgetEnvironment): ReactElement {
  "widget";
  const dark = environment.colorScheme === "dark";
  const fill = frame({ maxWidth: 10000, maxHeight: 10000, alignment: "topLeading" });
  try {
    if (props.version !== 1) throw new Error("Props of another version, or a placeholder");
    const payload: IosPayload = JSON.parse(props.json ?? "", (_, value) => {
      // The reverse of `packFaces`.
      if (!Array.isArray(value) || typeof value[0] !== "string") return value;
      return {
        is: "text",
        text: value[0],
        size: value[1],
        weight: value[2],
        tone: value[3],
        lines: value[4],
        style: value[5],
      };
    });
    const small = environment.widgetFamily === "systemSmall";
    const face = small ? payload.faces.small : payload.faces.medium;
    const colors = payload.palettes[dark ? "dark" : "light"];
    const tinted = (environment.widgetRenderingMode ?? "fullColor") !== "fullColor";
    const across = { start: "leading", center: "center", end: "trailing" } as const;
    const down = { start: "top", center: "center", end: "bottom" } as const;
    const sizes = ["large", "xLarge", "xxLarge", "xxxLarge"] as const;
    const symbols: Record<FaceIcon, ComponentProps<typeof Image>["systemName"]> = {
      news: "newspaper",
      trending: "chart.line.uptrend.xyaxis",
      events: "calendar",
      meetings: "building.columns",
      place: "mappin.and.ellipse",
      playCircle: "play.circle.fill",
      clear: "sun.max",
      clearNight: "moon.stars",
      partlyCloudy: "cloud.sun",
      partlyCloudyNight: "cloud.moon",
      overcast: "cloud",
      fog: "cloud.fog",
      drizzle: "cloud.drizzle",
      freezing: "cloud.sleet",
      rain: "cloud.heavyrain",
      showers: "cloud.rain",
      snow: "cloud.snow",
      thunder: "cloud.bolt.rain",
      unknown: "thermometer.medium",
    };

    // Tinting whitens every colour, and only the system's own secondary style stays softer.
    const paint = (tone: Tone): ReturnType<typeof foregroundStyle> =>
      foregroundStyle(
        tinted
          ? { type: "hierarchical", style: tone === "soft" ? "secondary" : "primary" }
          : colors[tone],
      );
    const spoken = (label?: string): ReturnType<typeof accessibilityLabel>[] =>
      label ? [accessibilityElement("ignore"), accessibilityLabel(label)] : [];

    const drawStack = (node: StackNode, stretch: boolean): ReactElement => {
      const align = node.align ?? "start";
      const isRow = node.is === "row";
      const children = node.children.map((child) => draw(child, isRow ? undefined : align));
      const alignment =
        isRow || align === "start" ? "topLeading" : align === "end" ? "topTrailing" : "top";
      const modifiers = [];
      if (node.width || node.height) {
        modifiers.push(frame({ width: node.width, height: node.height, alignment }));
      }
      if (node.grow || (stretch && !node.width))
        modifiers.push(frame({ maxWidth: 10000, alignment }));
      if (!node.link) modifiers.push(...spoken(node.label));
      const stack = isRow ? (
        <HStack spacing={node.gap ?? 0} alignment={down[align]} modifiers={modifiers}>
          {children}
        </HStack>
      ) : (
        <VStack spacing={node.gap ?? 0} alignment={across[align]} modifiers={modifiers}>
          {children}
        </VStack>
      );
      if (!node.link) return stack;
      return (
        <Link destination={node.link} modifiers={[accessibilityLabel(node.label ?? "")]}>
          {stack}
        </Link>
      );
    };

    // `align` is that of the column around the node, and absent in a row.
    const draw = (node: FaceNode, align?: Align): ReactElement => {
      if (node.is === "spacer") return <Spacer minLength={0} />;
      if (node.is === "bar") {
        const box = frame({ width: 3, height: node.height });
        return <RoundedRectangle cornerRadius={1.5} modifiers={[paint(node.tone), box]} />;
      }
      if (node.is === "icon" || node.is === "image") {
        const square = [frame({ width: node.size, height: node.size }), accessibilityHidden()];
        if (node.is === "icon") {
          const modifiers = [resizable(), aspectRatio({ contentMode: "fit" }), paint(node.tone)];
          return <Image systemName={symbols[node.name]} modifiers={[...modifiers, ...square]} />;
        }
        const photo = [resizable(), widgetAccentedRenderingMode("desaturated"), ...square];
        const rounded = clipShape("roundedRectangle", 8);
        return <Image uiImage={payload.folder + node.file} modifiers={[...photo, rounded]} />;
      }
      if (node.is !== "text") return drawStack(node, align !== undefined);
      // A text's modifiers are applied twice, so these are all ones that bear repeating.
      const { style, size, weight } = node;
      const modifiers = [
        font(style ? { textStyle: style, weight } : { size, weight }),
        paint(node.tone),
        lineLimit(node.lines),
        multilineTextAlignment(across[align ?? "start"]),
        fixedSize({ horizontal: false, vertical: true }),
      ];
      return <Text modifiers={modifiers}>{node.text}</Text>;
    };

    const modifiers = [
      padding({ all: face.padding }),
      fill,
      // The text size can be raised after publishing, but the face was budgeted for this one.
      dynamicTypeSize({ max: sizes[face.step / 2] ?? "accessibility1" }),
      ...spoken(small ? face.label : undefined),
      containerBackground(colors.card, "widget"),
      widgetURL(face.link),
    ];
    return <VStack modifiers={modifiers}>{draw(face.root, "start")}</VStack>;
  } catch {
    const words = "Open the app to load";
    const background = containerBackground(dark ? "#1D1F25" : "#FFFFFF", "widget");
    return (
      <VStack modifiers={[padding({ all: 14 }), fill, background]}>
        <Text modifiers={[font({ size: 15, weight: "semibold" })]}>{words}</Text>
      </VStack>
    );
  }
}
