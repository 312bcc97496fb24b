import { Fragment, type ReactElement } from "react";
import { Platform, StyleSheet, useColorScheme, useWindowDimensions, View } from "react-native";

import { widgetText } from "@/constants/strings/widgets";
import { GAP, GUTTER } from "@/constants/theme";
import ActionRow from "@/src/components/common/ActionRow";
import AppText from "@/src/components/common/AppText";
import Card from "@/src/components/common/Card";
import Heading from "@/src/components/common/Heading";
import Screen from "@/src/components/common/Screen";
import { formatMoment } from "@/src/data/time/format";
import { useFontScale } from "@/src/hooks/useFontScale";
import { useTime } from "@/src/hooks/useTime";
import { useWidgets } from "@/src/hooks/useWidgets";
import { city } from "@/src/services/app/environment";
import { showToast } from "@/src/services/app/toast";
import { widgetContextOf } from "@/src/widgets/context";
import { dataAt, faceOf } from "@/src/widgets/faces";
import { homeScreen } from "@/src/widgets/homeScreen";
import { WIDGET_KINDS, type WidgetKind } from "@/src/widgets/kinds";
import FacePreview from "@/src/widgets/renderers/FacePreview";

const { help, names } = widgetText;

/** With large text both previews outgrow a narrow page, and must still differ in width. */
const PAGE_SHARES = { small: 2 / 3, medium: 1 };

async function add(kind: WidgetKind): Promise<void> {
  if (!(await homeScreen.add?.(kind).catch(() => false))) showToast(help.cannotAdd);
}

const WidgetsScreen = (): ReactElement => {
  const cache = useWidgets();
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const fontScale = useFontScale();
  const { now, clock } = useTime();
  const pageWidth = useWindowDimensions().width - 2 * GUTTER;
  const boxes = Object.values(homeScreen.boxes(fontScale)).map((box) => ({
    ...box,
    width: Math.min(box.width, Math.floor(pageWidth * PAGE_SHARES[box.size])),
  }));
  const inputs = { ...widgetContextOf(city, clock), now };
  return (
    <Screen withBackHeader title={help.title}>
      <Card>
        <Heading>{help.stepsTitle}</Heading>
        {Platform.select(help.steps).map((step, index) => (
          <AppText key={step}>{`${index + 1}. ${step}`}</AppText>
        ))}
        <AppText tone="soft">{help.updateRate}</AppText>
      </Card>
      {cache &&
        WIDGET_KINDS.map((kind) => {
          const fetchedAt = dataAt<{ fetchedAt: number }>(cache[kind], now)?.fetchedAt;
          return (
            <Fragment key={kind}>
              <View>
                <Heading>{names[kind]}</Heading>
                <AppText kind="caption" tone="soft">
                  {fetchedAt ? help.age(formatMoment(fetchedAt, now, clock)) : help.noData}
                </AppText>
              </View>
              <View style={styles.previews}>
                {boxes.map((box) => (
                  <View key={box.size} style={styles.preview}>
                    <AppText kind="caption" tone="soft">
                      {help.sizes[box.size]}
                    </AppText>
                    <FacePreview
                      face={faceOf(kind, cache[kind], { ...inputs, box })}
                      box={box}
                      scheme={scheme}
                      folder={homeScreen.folder}
                    />
                  </View>
                ))}
              </View>
              {homeScreen.add && (
                <ActionRow label={help.add(names[kind])} icon="add" onPress={() => add(kind)} />
              )}
            </Fragment>
          );
        })}
    </Screen>
  );
};

const styles = StyleSheet.create({
  previews: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  preview: { gap: 4 },
});

export default WidgetsScreen;
