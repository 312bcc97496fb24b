import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { commonText } from "@/constants/strings/common";
import { newsText } from "@/constants/strings/news";
import Banner from "@/src/components/common/Banner";
import CardList from "@/src/components/common/CardList";
import EmptyState from "@/src/components/common/EmptyState";
import Heading from "@/src/components/common/Heading";
import IconButton from "@/src/components/common/IconButton";
import RefreshButton from "@/src/components/common/RefreshButton";
import Screen from "@/src/components/common/Screen";
import SegmentedControl from "@/src/components/common/SegmentedControl";
import WeatherChip from "@/src/components/weather/WeatherChip";
import { latestOf, trendingOf } from "@/src/data/news/story";
import { useNews } from "@/src/hooks/useNews";
import { useRefresh } from "@/src/hooks/useRefresh";
import { useTime } from "@/src/hooks/useTime";
import { city } from "@/src/services/app/environment";
import type { Failure } from "@/src/services/refresh/refresher";
import type { Option } from "@/src/types/choices";

import ListenCard from "./ListenCard";
import StoryCard from "./StoryCard";

type List = "latest" | "trending";

const LISTS: Option<List>[] = [
  { value: "latest", label: newsText.latest },
  { value: "trending", label: newsText.trending },
];

/** On a phone held sideways, a lead picture would fill the screen. */
const LEAD_MIN_HEIGHT = 500;

const NEWSROOM = city.fictional
  ? newsText.fictionalNewsroom(city.newsroom.name)
  : city.newsroom.name;

/** Why the refresh failed, unless it is only that the newsroom was out of reach. */
function unusualCause(failure?: Failure): string | undefined {
  if (failure?.cause === "storage") return newsText.storageFull;
  return failure?.cause === "app" ? newsText.notUpdated(failure.message) : undefined;
}

const NewsScreen = ({ route }: StaticScreenProps<{ list?: string } | undefined>): ReactElement => {
  const navigation = useNavigation();
  const news = useNews();
  const refresh = useRefresh("news");
  const { now } = useTime();
  const hasLead = useWindowDimensions().height >= LEAD_MIN_HEIGHT;
  const saved = news?.stories ?? [];
  const list: List = route.params?.list === "trending" ? "trending" : "latest";
  const trending = list === "trending" ? trendingOf(saved, now) : undefined;
  const stories = trending?.stories ?? latestOf(saved);
  const failure = refresh.failed[0]?.failure;

  const showList = (chosen: List): void =>
    navigation.navigate("Tabs", {
      screen: "News",
      params: { list: chosen === "trending" ? chosen : undefined },
    });

  const header =
    saved.length === 0 ? (
      <EmptyState
        waiting={!news || refresh.waiting}
        message={unusualCause(failure) ?? newsText.noStories}
        onPress={refresh.refresh}
      />
    ) : (
      <>
        {stories.length > 0 && <ListenCard stories={stories} list={list} />}
        <View style={styles.row}>
          <View style={styles.lists}>
            <SegmentedControl
              label={commonText.tabs.News}
              options={LISTS}
              value={list}
              onChange={showList}
            />
          </View>
          <RefreshButton refresh={refresh} />
        </View>
        {stories.length === 0 ? (
          <EmptyState message={newsText.nothingThisWeek} />
        ) : (
          trending && <Heading>{trending.ranked ? newsText.mostRead : newsText.recent}</Heading>
        )}
      </>
    );
  const banner = failure && saved.length > 0 && (
    <Banner message={unusualCause(failure) ?? newsText.offline} />
  );
  const actions = (
    <>
      <WeatherChip />
      <IconButton
        name="search"
        size={28}
        label={newsText.search}
        onPress={() => navigation.navigate("Search")}
      />
    </>
  );
  return (
    <Screen noScrollView title={city.name} subtitle={NEWSROOM} actions={actions} banner={banner}>
      <CardList
        header={header}
        refresh={refresh}
        scrollResetKey={list}
        data={stories}
        keyExtractor={({ id }) => id}
        getItemType={(_, index) => (hasLead && index === 0 ? "lead" : "story")}
        renderItem={({ item, index }) => (
          <StoryCard
            story={item}
            list={stories}
            isLead={hasLead && index === 0}
            rank={trending?.ranked ? index + 1 : undefined}
          />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 4, marginRight: -10 },
  lists: { flex: 1 },
});

export default NewsScreen;
