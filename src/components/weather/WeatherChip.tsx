import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { weatherText } from "@/constants/strings/weather";
import AppText from "@/src/components/common/AppText";
import Icon from "@/src/components/common/Icon";
import Touch from "@/src/components/common/Touch";
import { describeSky, formatTemperature, skyIcon } from "@/src/data/weather/conditions";
import { conditionsAt } from "@/src/data/weather/outlook";
import { useColors } from "@/src/hooks/useColors";
import { useOutlook } from "@/src/hooks/useWeather";
import { useTime } from "@/src/hooks/useTime";
import { city } from "@/src/services/app/environment";

const WeatherChip = (): ReactElement | null => {
  const navigation = useNavigation();
  const colors = useColors();
  const outlook = useOutlook();
  const { now } = useTime();
  const conditions = outlook && conditionsAt(outlook, now);
  if (!conditions) return null;
  const temperature = formatTemperature(conditions.tempC, city.units);
  const { chip, degrees } = weatherText.spoken;
  return (
    <Touch
      aria-label={chip(`${degrees(temperature)}, ${describeSky(conditions.code)}`)}
      onPress={() => navigation.navigate("Tabs", { screen: "Weather" })}
      style={[styles.chip, { backgroundColor: colors.card }]}
    >
      <Icon name={skyIcon(conditions.code, conditions.night)} size={22} color={colors.weather} />
      <AppText kind="strong" maxScale={1.2}>
        {temperature}
      </AppText>
    </Touch>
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
