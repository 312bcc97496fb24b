import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { newsText } from "@/constants/strings/news";
import { GUTTER } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import CardList from "@/src/components/common/CardList";
import Empty from "@/src/components/common/Empty";
import Field from "@/src/components/common/Field";
import Notice from "@/src/components/common/Notice";
import Screen from "@/src/components/common/Screen";
import StoryCard from "@/src/components/news/StoryCard";
import { QUERY_LENGTH } from "@/src/data/search/search";
import { useSearch } from "@/src/hooks/useSearch";

const NOTES = {
  tooShort: newsText.searchHint(QUERY_LENGTH.min),
  searching: newsText.searching,
  savedOnly: newsText.savedOnly,
  partial: newsText.moreMatches,
};

const SearchScreen = (): ReactElement => {
  const [typed, setTyped] = useState("");
  const query = typed.trim();
  const { state, stories, askAgain } = useSearch(query);
  const hasAnswer = state !== "tooShort" && state !== "searching";
  const note =
    state === "complete" ? stories.length > 0 && newsText.matches(stories.length) : NOTES[state];
  const Note = hasAnswer ? Notice : AppText;
  const header = (
    <>
      {note && <Note tone="soft">{note}</Note>}
      {state !== "tooShort" && stories.length === 0 && (
        <Empty waiting={!hasAnswer} message={newsText.noMatches} />
      )}
    </>
  );
  return (
    <Screen back bare title={newsText.search}>
      <View style={{ paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8 }}>
        <Field
          label={newsText.search}
          placeholder={newsText.searchPlaceholder}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={askAgain}
          maxLength={QUERY_LENGTH.max}
          returnKeyType="search"
          autoCorrect={false}
          autoCapitalize="none"
          clearButtonMode="while-editing"
          autoFocus
        />
      </View>
      <CardList
        header={header}
        scrollResetKey={query}
        data={stories}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <StoryCard story={item} list={stories} />}
      />
    </Screen>
  );
};

export default SearchScreen;
