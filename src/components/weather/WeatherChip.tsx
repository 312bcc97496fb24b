import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { weatherText } from "@/constants/strings/weather";
import AppText from "@/src/components/common/AppText";
import Icon from "@/src/components/common/Icon";
import Touchable from "@/src/components/common/Touchable";
import { joinParts } from "@/src/data/text/text";
import { describeSky, formatTemperature, skyIcon } from "@/src/data/weather/conditions";
import { conditionsAt, isStale } from "@/src/data/weather/outlook";
import { useColors } from "@/src/hooks/useColors";
import { useTime } from "@/src/hooks/useTime";
import { useOutlook } from "@/src/hooks/useWeather";
import { city } from "@/src/services/app/environment";

const WeatherChip = (): ReactElement | null => {
  const navigation = useNavigation();
  const colors = useColors();
  const outlook = useOutlook();
  const { now } = useTime();
  if (!outlook) return null;
  const conditions = conditionsAt(outlook, now);
  const stale = isStale(outlook, now);
  const temperature = conditions && formatTemperature(conditions.tempC, city.units);
  const { chip, degrees, outOfDate } = weatherText.spoken;
  const words = [
    temperature && degrees(temperature),
    conditions && describeSky(conditions.code, conditions.night),
    stale && outOfDate,
  ];
  return (
    <Touchable
      aria-label={chip(joinParts(words, ", "))}
      onPress={() => navigation.navigate("Tabs", { screen: "Weather" })}
      style={[styles.chip, { backgroundColor: colors.card }]}
    >
      <Icon
        name={skyIcon(conditions?.code ?? null, conditions?.night)}
        size={22}
        color={stale ? colors.soft : colors.weather}
      />
      <View>
        {temperature && (
          <AppText kind="strong" tone={stale ? "soft" : "ink"} maxScale={1.2}>
            {temperature}
          </AppText>
        )}
        {stale && (
          <AppText kind="caption" tone="soft" maxScale={1.2}>
            {weatherText.staleLabel}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: 24,
  },
});

export default WeatherChip;
