import type { ReactElement } from "react";

import { commonText } from "@/constants/strings/common";
import { weatherText } from "@/constants/strings/weather";
import AppText from "@/src/components/common/AppText";
import Banner from "@/src/components/common/Banner";
import EmptyState from "@/src/components/common/EmptyState";
import RefreshButton from "@/src/components/common/RefreshButton";
import Screen from "@/src/components/common/Screen";
import Touchable from "@/src/components/common/Touchable";
import { formatMoment } from "@/src/data/time/format";
import { OPEN_METEO_SITE } from "@/src/data/weather/openMeteo";
import { isStale } from "@/src/data/weather/outlook";
import { useRefresh } from "@/src/hooks/useRefresh";
import { useTime } from "@/src/hooks/useTime";
import { useOutlook } from "@/src/hooks/useWeather";
import { openLink } from "@/src/services/links/externalLinks";

import Forecast from "./Forecast";

const WeatherScreen = (): ReactElement => {
  const outlook = useOutlook();
  const refresh = useRefresh("weather");
  const { now, today, clock } = useTime();
  const hasToday = outlook?.days.has(today);
  const stale = outlook && hasToday && (refresh.failed.length > 0 || isStale(outlook, now));
  return (
    <Screen
      title={commonText.tabs.Weather}
      actions={<RefreshButton refresh={refresh} />}
      banner={stale && <Banner message={weatherText.stale} />}
      refresh={refresh}
    >
      {outlook && hasToday ? (
        <>
          <Forecast outlook={outlook} />
          <AppText kind="caption" tone="soft">
            {weatherText.lastUpdated(formatMoment(outlook.fetchedAt, now, clock))}
          </AppText>
          <Touchable role="link" onPress={() => openLink(OPEN_METEO_SITE)}>
            <AppText tone="weather">{weatherText.credit}</AppText>
          </Touchable>
        </>
      ) : (
        <EmptyState
          waiting={outlook === undefined || refresh.waiting}
          message={outlook ? weatherText.ranOut : weatherText.notLoaded}
          onPress={refresh.refresh}
        />
      )}
    </Screen>
  );
};

export default WeatherScreen;
