import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { newsText } from "@/constants/strings/news";
import { GUTTER } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import CardList from "@/src/components/common/CardList";
import Empty from "@/src/components/common/Empty";
import Field from "@/src/components/common/Field";
import Screen from "@/src/components/common/Screen";
import StoryCard from "@/src/components/news/StoryCard";
import { QUERY_LENGTH } from "@/src/data/search/search";
import { useSearch } from "@/src/hooks/useStories";

const SearchScreen = (): ReactElement => {
  const [typed, setTyped] = useState("");
  const query = typed.trim();
  const { stories, searching, savedOnly } = useSearch(query);
  const short = query.length < QUERY_LENGTH.min;
  const note = short
    ? newsText.searchHint(QUERY_LENGTH.min)
    : savedOnly
      ? newsText.savedOnly
      : searching && newsText.searching;
  const header = (
    <>
      {note && <AppText tone="soft">{note}</AppText>}
      {!short && stories.length === 0 && <Empty waiting={searching} message={newsText.noMatches} />}
    </>
  );
  return (
    <Screen back bare title={newsText.search}>
      <View style={{ paddingHorizontal: GUTTER, paddingBottom: 8 }}>
        <Field
          label={newsText.search}
          placeholder={newsText.searchPlaceholder}
          value={typed}
          onChangeText={setTyped}
          maxLength={QUERY_LENGTH.max}
          returnKeyType="search"
          autoCorrect={false}
          autoFocus
        />
      </View>
      <CardList
        header={header}
        data={stories}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <StoryCard story={item} list={stories} />}
      />
    </Screen>
  );
};

export default SearchScreen;
