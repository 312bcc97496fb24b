import { Capsule, HStack, Image, Link, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  aspectRatio,
  background,
  clipShape,
  containerBackground,
  contentShape,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  offset,
  padding,
  resizable,
  shapes,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ComponentProps, ReactElement } from "react";

import type { FaceTone } from "../faces/colors";
import type { Align, FaceIcon, ImageNode } from "../faces/face";
import type { IosProps } from "./iosProps";
import type { PackedEntry, PackedNode, PackedStack } from "./packFaces";

/** The library sends this field too, though its type leaves it out. */
type Environment = WidgetEnvironment & { showsContainerBackground?: boolean };
type Modifier = ReturnType<typeof frame>;
type Paint = Parameters<typeof foregroundStyle>[0];
type SymbolName = ComponentProps<typeof Image>["systemName"];

/**
 * Draws any face with SwiftUI. Babel turns this function into text that runs alone inside the
 * widget extension, so it can use nothing from outside itself but the imports above. That rules
 * out array destructuring and rest properties too, which Babel turns into imported helpers.
 */
export function iosLayout(props: IosProps, environment: Environment): ReactElement {
  "widget";
  const isDark = environment.colorScheme === "dark";
  try {
    if (props.version !== 2) throw new Error("Props of another version, or a placeholder");
    const entry: PackedEntry = JSON.parse(props.json ?? "");
    const isTinted = (environment.widgetRenderingMode ?? "fullColor") !== "fullColor";
    const faces = (isTinted && entry.tinted) || entry.faces;
    const face = environment.widgetFamily === "systemSmall" ? faces.small : faces.medium;
    const colors = entry.colors[isDark ? "dark" : "light"];
    const across = { start: "leading", center: "center", end: "trailing" } as const;
    const down = { start: "top", center: "center", end: "bottom" } as const;
    const inRow = { start: "topLeading", center: "leading", end: "bottomLeading" } as const;
    const inColumn = { start: "topLeading", center: "top", end: "topTrailing" } as const;

    const gradient = (stops: string[], line: number[]): Paint => ({
      type: "linearGradient",
      colors: stops,
      startPoint: { x: line[0], y: line[1] },
      endPoint: { x: line[2], y: line[3] },
    });
    const downwards = [0.5, 0, 0.5, 1];
    // Tinting whitens every colour, and only the system's own styles stay softer.
    const paint = (tone: FaceTone): Paint => {
      if (!isTinted) return colors.tones[tone];
      const style = tone === "soft" ? "secondary" : tone === "line" ? "tertiary" : "primary";
      return { type: "hierarchical", style };
    };
    const spoken = (label?: string): Modifier[] =>
      label ? [accessibilityElement("ignore"), accessibilityLabel(label)] : [];

    // Symbols have no multicolour mode here. A second colour takes over along a short line, which
    // crosses the gap between the cloud and its sun or rain.
    const { sun, water } = entry.iconColors;
    const below = [0.5, 0.68, 0.5, 0.72];
    const symbols: Record<FaceIcon, [SymbolName, string?, number[]?]> = {
      news: ["newspaper"],
      trending: ["chart.line.uptrend.xyaxis"],
      events: ["calendar"],
      meetings: ["building.columns"],
      play: ["play.fill"],
      clear: ["sun.max.fill", sun],
      clearNight: ["moon.fill"],
      partlyCloudy: ["cloud.sun.fill", sun, [0.58, 0.48, 0.61, 0.45]],
      partlyCloudyNight: ["cloud.moon.fill"],
      overcast: ["cloud.fill"],
      fog: ["cloud.fog.fill"],
      drizzle: ["cloud.drizzle.fill", water, below],
      freezing: ["cloud.sleet.fill", water, below],
      rain: ["cloud.heavyrain.fill", water, below],
      showers: ["cloud.rain.fill", water, below],
      snow: ["cloud.snow.fill"],
      thunder: ["cloud.bolt.fill", sun, below],
      sunrise: ["sunrise.fill", sun],
      sunset: ["sunset.fill", sun],
      unknown: ["thermometer.medium"],
    };

    const drawSymbol = (
      name: SymbolName,
      size: number,
      ink: Paint,
      more: Modifier[],
    ): ReactElement => {
      const shape = [resizable(), aspectRatio({ contentMode: "fit" }), foregroundStyle(ink)];
      const square = frame({ width: size, height: size });
      return <Image systemName={name} modifiers={[...shape, square, ...more]} />;
    };

    const drawIcon = (name: FaceIcon, size: number, tone: FaceTone): ReactElement => {
      const { 0: symbol, 1: second, 2: line } = symbols[name];
      const hidden = [accessibilityHidden()];
      if (isTinted || !second) return drawSymbol(symbol, size, paint(tone), hidden);
      // At this size a straight border between the colours would show, so two symbols are stacked.
      if (name === "partlyCloudy" && size > 26) {
        return (
          <ZStack modifiers={[frame({ width: size, height: size }), ...hidden]}>
            {drawSymbol("sun.max.fill", size * 0.66, sun, [
              offset({ x: size * 0.17, y: size * -0.14 }),
            ])}
            {drawSymbol("cloud.fill", size * 0.82, paint(tone), [
              offset({ x: size * -0.09, y: size * 0.14 }),
            ])}
          </ZStack>
        );
      }
      const ink = line ? gradient([colors.tones[tone], second], line) : second;
      return drawSymbol(symbol, size, ink, hidden);
    };

    // No `widgetAccentedRenderingMode`: from iOS 18 it takes the tap away from the link.
    const drawPhoto = (photo: ImageNode, area: Modifier): ReactElement => {
      const cover = [resizable(), aspectRatio({ contentMode: "fill" }), area];
      const modifiers = [
        ...cover,
        clipShape("roundedRectangle", photo.radius),
        accessibilityHidden(),
      ];
      return <Image uiImage={props.folder + photo.file} modifiers={modifiers} />;
    };

    const drawStack = (node: PackedStack, fills: boolean, outer: Modifier[]): ReactElement => {
      const { 0: is, 1: nodes, 2: options } = node;
      const { gap = 0, align = "start", width, height, minHeight, link, label } = options;
      const isRow = is === "row";
      const children = nodes.map((child) => draw(child, isRow ? undefined : align));
      const alignment = isRow ? inRow[align] : inColumn[align];
      const modifiers: Modifier[] = [];
      if (options.padding) {
        const { 0: top, 1: trailing, 2: bottom, 3: leading } = options.padding;
        modifiers.push(padding({ top, trailing, bottom, leading }));
      }
      if (width || height) modifiers.push(frame({ width, height, alignment }));
      if (options.grow || (fills && !width)) {
        modifiers.push(frame({ maxWidth: 10000, minHeight, alignment }));
      }
      // A bar has no height of its own, and would stretch its row to all that is offered. A frame
      // with a `minHeight` would shrink to what is offered, though its content is taller.
      if (minHeight || nodes.some((child) => child[0] === "bar" && !child[1].height)) {
        modifiers.push(fixedSize({ horizontal: false, vertical: true }));
      }
      if (options.shade) modifiers.push(background(gradient(options.shade, downwards)));
      if (options.fill) modifiers.push(background(paint(options.fill), shapes.capsule()));
      // Without a shape, only the ink of a link could be tapped.
      modifiers.push(...(link ? [contentShape(shapes.rectangle())] : spoken(label)), ...outer);
      const stack = isRow ? (
        <HStack spacing={gap} alignment={down[align]} modifiers={modifiers}>
          {children}
        </HStack>
      ) : (
        <VStack spacing={gap} alignment={across[align]} modifiers={modifiers}>
          {children}
        </VStack>
      );
      if (!link) return stack;
      return (
        <Link destination={link} modifiers={[accessibilityLabel(label ?? "")]}>
          {stack}
        </Link>
      );
    };

    // `align` is that of the column around the node, and absent in a row.
    const draw = (node: PackedNode, align?: Align): ReactElement => {
      switch (node[0]) {
        case "spacer":
          return <Spacer minLength={0} />;
        case "icon":
          return drawIcon(node[1], node[2], node[3]);
        case "bar": {
          const { width, height, tone } = node[1];
          return <Capsule modifiers={[foregroundStyle(paint(tone)), frame({ width, height })]} />;
        }
        case "image": {
          const { width, height, isFullWidth } = node[1];
          const edgeToEdge = { minWidth: 0, maxWidth: 10000, minHeight: height, maxHeight: height };
          return drawPhoto(node[1], frame(isFullWidth ? edgeToEdge : { width, height }));
        }
        case "text":
        case "serif": {
          // The library applies a text's modifiers twice, so use only ones that are safe to repeat.
          // The size is fixed, since the face was laid out for the text size at the time of
          // publishing.
          const { 0: is, 1: text, 2: size, 3: weight, 4: tone, 5: lines } = node;
          const modifiers = [
            font({ size, weight, design: is === "serif" ? "serif" : "default" }),
            foregroundStyle(paint(tone)),
            lineLimit(lines),
            multilineTextAlignment(across[align ?? "start"]),
            fixedSize({ horizontal: align === undefined, vertical: true }),
          ];
          // New York's letters could not be measured. If they are wider, a headline shrinks, uncut.
          if (is === "serif") modifiers.push(minimumScaleFactor(0.9));
          return <Text modifiers={modifiers}>{text}</Text>;
        }
        default:
          return drawStack(node, align !== undefined, []);
      }
    };

    const backdrop = gradient(colors.background, downwards);
    // iOS 16 has no container background, and white text needs its sky.
    const isPainted = !isTinted && environment.showsContainerBackground !== false;
    const wholeWidget = { minWidth: 0, maxWidth: 10000, minHeight: 0, maxHeight: 10000 };
    const fromTop = frame({ ...wholeWidget, alignment: "top" });
    const outermost = [
      ...(isPainted ? [background(backdrop)] : []),
      ...spoken(face.label),
      containerBackground(backdrop, "widget"),
      widgetURL(face.link),
    ];
    const { photoBehind } = face.root[2];
    if (!photoBehind) return drawStack(face.root, true, [fromTop, ...outermost]);
    return (
      <ZStack modifiers={outermost}>
        {drawPhoto(photoBehind, frame(wholeWidget))}
        {drawStack(face.root, true, [fromTop])}
      </ZStack>
    );
  } catch {
    const words = "Open the app to load";
    const fill = frame({ maxWidth: 10000, maxHeight: 10000 });
    const card = containerBackground(isDark ? "#1D1F25" : "#FFFFFF", "widget");
    const style = [font({ size: 15, weight: "semibold" }), multilineTextAlignment("center")];
    return (
      <VStack modifiers={[padding({ all: 14 }), fill, card]}>
        <Text modifiers={style}>{words}</Text>
      </VStack>
    );
  }
}
