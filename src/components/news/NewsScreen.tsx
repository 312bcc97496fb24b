import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { commonText } from "@/constants/strings/common";
import { newsText } from "@/constants/strings/news";
import AppText from "@/src/components/common/AppText";
import Banner from "@/src/components/common/Banner";
import CardList from "@/src/components/common/CardList";
import Choices from "@/src/components/common/Choices";
import Empty from "@/src/components/common/Empty";
import Heading from "@/src/components/common/Heading";
import IconButton from "@/src/components/common/IconButton";
import Screen from "@/src/components/common/Screen";
import WeatherChip from "@/src/components/weather/WeatherChip";
import { latestOf, trendingOf } from "@/src/data/news/story";
import { useNews } from "@/src/hooks/useNews";
import { useRefresh } from "@/src/hooks/useRefresh";
import { useTime } from "@/src/hooks/useTime";
import { city } from "@/src/services/app/environment";

import ListenCard from "./ListenCard";
import StoryCard from "./StoryCard";

const LISTS = [
  { value: false, label: newsText.latest },
  { value: true, label: newsText.trending },
];

const NewsScreen = ({ route }: StaticScreenProps<{ list?: string } | undefined>): ReactElement => {
  const navigation = useNavigation();
  const news = useNews();
  const refresh = useRefresh("news");
  const { now } = useTime();
  const all = news?.stories ?? [];
  const trending = route.params?.list === "trending" ? trendingOf(all, now) : undefined;
  const stories = trending?.stories ?? latestOf(all);
  const failure = refresh.failed[0]?.failure;

  const header =
    all.length === 0 ? (
      <Empty
        waiting={!news || refresh.waiting}
        message={failure?.unsaved ? newsText.storageFull : newsText.noStories}
        onPress={refresh.refresh}
      />
    ) : (
      <>
        {failure && <Banner message={failure.unsaved ? newsText.storageFull : newsText.offline} />}
        <ListenCard stories={stories} />
        <View style={styles.row}>
          <View style={styles.lists}>
            <Choices
              label={commonText.tabs.News}
              options={LISTS}
              value={!!trending}
              onChange={(on) =>
                navigation.navigate("Tabs", {
                  screen: "News",
                  params: { list: on ? "trending" : undefined },
                })
              }
            />
          </View>
          <IconButton name="refresh" label={commonText.refresh} onPress={refresh.refresh} />
        </View>
        {city.fictional && (
          <AppText kind="caption" tone="soft">
            {commonText.fictional}
          </AppText>
        )}
        {trending && <Heading>{trending.ranked ? newsText.mostRead : newsText.recent}</Heading>}
        {stories.length === 0 && <Empty message={newsText.nothingThisWeek} />}
      </>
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
    <Screen bare title={city.name} actions={actions}>
      <CardList
        header={header}
        refresh={refresh}
        data={stories}
        keyExtractor={({ id }) => id}
        getItemType={(_, index) => (index === 0 ? "lead" : "story")}
        renderItem={({ item, index }) => (
          <StoryCard
            story={item}
            list={stories}
            lead={index === 0}
            rank={trending?.ranked ? index + 1 : undefined}
          />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  lists: { flex: 1 },
});

export default NewsScreen;
