import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { timeText } from "@/constants/strings/time";
import { weatherText } from "@/constants/strings/weather";
import { GAP } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import Card from "@/src/components/common/Card";
import FactsCard from "@/src/components/common/FactsCard";
import Heading from "@/src/components/common/Heading";
import Icon from "@/src/components/common/Icon";
import { joinParts } from "@/src/data/text/text";
import { formatHour, formatTime, longWeekday, zoneLabel } from "@/src/data/time/format";
import {
  describeSky,
  formatChance,
  formatTemperature,
  formatWind,
  MISSING_VALUE,
  skyIcon,
} from "@/src/data/weather/conditions";
import { conditionsAt, hoursFrom, type Outlook } from "@/src/data/weather/outlook";
import { useColors } from "@/src/hooks/useColors";
import { useHasLargeText } from "@/src/hooks/useHasLargeText";
import { useTime } from "@/src/hooks/useTime";
import { city } from "@/src/services/app/environment";

const DAYS_SHOWN = 7;

const { degrees, chance, range } = weatherText.spoken;
const temperatureText = (celsius: number | null): string => formatTemperature(celsius, city.units);
const screenReaderLabel = (...parts: string[]): object => ({
  accessible: true,
  role: "img",
  "aria-label": joinParts(parts, ", "),
});

const Forecast = ({ outlook }: { outlook: Outlook }): ReactElement => {
  const { now, today, clock } = useTime();
  const color = useColors().weather;
  const hasLargeText = useHasLargeText();
  const current = conditionsAt(outlook, now);
  const hours = hoursFrom(outlook, now, 24);
  const zone = zoneLabel(now, clock);
  const time = (iso?: string | null): string =>
    iso ? formatTime(Date.parse(iso), clock) : MISSING_VALUE;
  const days = [...outlook.days].filter(([day]) => day >= today && day < today + DAYS_SHOWN);
  return (
    <>
      {current && (
        <Card>
          <View style={styles.now} {...screenReaderLabel(degrees(temperatureText(current.tempC)))}>
            <AppText kind="figure">{temperatureText(current.tempC)}</AppText>
            <Icon name={skyIcon(current.code, current.night)} size={64} color={color} />
          </View>
          <AppText kind="row">{describeSky(current.code, current.night)}</AppText>
          <AppText tone="soft">
            {current.observed
              ? joinParts([
                  `${weatherText.feelsLike} ${temperatureText(current.feelsC)}`,
                  `${weatherText.wind} ${formatWind(current.windKph, city.units)}`,
                ])
              : weatherText.forecastForNow}
          </AppText>
        </Card>
      )}
      {hours.length > 0 && (
        <>
          <Heading>{joinParts([weatherText.hourly, zone && weatherText.timesIn(zone)])}</Heading>
          <Card>
            <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.strip}>
              {hours.map((hour) => (
                <View
                  key={hour.start}
                  style={styles.hour}
                  {...screenReaderLabel(
                    formatHour(hour.start, clock),
                    degrees(temperatureText(hour.tempC)),
                    describeSky(hour.code, hour.night),
                    chance(hour.chance),
                  )}
                >
                  <AppText kind="caption" tone="soft">
                    {formatHour(hour.start, clock)}
                  </AppText>
                  <Icon name={skyIcon(hour.code, hour.night)} color={color} />
                  <AppText kind="strong">{temperatureText(hour.tempC)}</AppText>
                  <AppText kind="caption" tone="weather">
                    {formatChance(hour.chance)}
                  </AppText>
                </View>
              ))}
            </ScrollView>
          </Card>
        </>
      )}
      <Heading>{weatherText.daily(days.length)}</Heading>
      <Card style={{ gap: GAP }}>
        {days.map(([day, one]) => {
          const name = day === today ? timeText.today : longWeekday(day);
          const [high, low] = [temperatureText(one.maxC), temperatureText(one.minC)];
          return (
            <View
              key={day}
              style={styles.day}
              {...screenReaderLabel(
                name,
                describeSky(one.code),
                range(degrees(high), degrees(low)),
                chance(one.precipProb),
              )}
            >
              <View style={[styles.pair, styles.name, hasLargeText && styles.wholeRow]}>
                <AppText style={styles.name}>{name}</AppText>
                <Icon name={skyIcon(one.code)} color={color} />
              </View>
              <View style={[styles.pair, styles.figures, hasLargeText && styles.wholeRow]}>
                <AppText tone="weather" style={styles.chance}>
                  {formatChance(one.precipProb)}
                </AppText>
                <AppText kind="strong" style={styles.range}>{`${high} / ${low}`}</AppText>
              </View>
            </View>
          );
        })}
      </Card>
      <FactsCard
        facts={[
          [weatherText.sunrise, time(outlook.days.get(today)?.sunrise)],
          [weatherText.sunset, time(outlook.days.get(today)?.sunset)],
        ]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  now: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  strip: { gap: 20 },
  hour: { alignItems: "center", gap: 4 },
  day: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  pair: { flexDirection: "row", alignItems: "center", columnGap: 8 },
  wholeRow: { width: "100%" },
  name: { flexGrow: 1 },
  figures: { flexWrap: "wrap", justifyContent: "space-between", marginLeft: "auto" },
  chance: { minWidth: 42, textAlign: "right" },
  range: { minWidth: 80, textAlign: "right" },
});

export default Forecast;
