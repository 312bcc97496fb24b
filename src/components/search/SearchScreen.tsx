import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { newsText } from "@/constants/strings/news";
import { GAP, GUTTER } from "@/constants/theme";
import AnnouncedText from "@/src/components/common/AnnouncedText";
import AppText from "@/src/components/common/AppText";
import CardList from "@/src/components/common/CardList";
import EmptyState from "@/src/components/common/EmptyState";
import Screen from "@/src/components/common/Screen";
import TextField from "@/src/components/common/TextField";
import StoryCard from "@/src/components/news/StoryCard";
import { QUERY_LENGTH } from "@/src/data/search/search";
import { snippetOf } from "@/src/data/search/snippet";
import { type SearchState, useSearch } from "@/src/hooks/useSearch";

const NOTES: Partial<Record<SearchState, string>> = {
  tooShort: newsText.searchHint(QUERY_LENGTH.min),
  searching: newsText.searching,
  savedOnly: newsText.savedOnly,
  partial: newsText.moreMatches,
};

const Status = ({ state, count }: { state: SearchState; count: number }): ReactElement => {
  const hasAnswer = state !== "tooShort" && state !== "searching";
  // WordPress also counts matches in markup. With no hits shown, do not suggest a narrower search.
  const note = state === "partial" && count === 0 ? undefined : NOTES[state];
  const Note = hasAnswer ? AnnouncedText : AppText;
  // A second announcement would cut the first short, so a note is said in place of the count.
  const Count = note ? AppText : AnnouncedText;
  return (
    <>
      <View style={styles.status}>
        {count > 0 && (
          <Count kind="detail" tone="soft">
            {newsText.matches(count)}
          </Count>
        )}
        {note && (
          <Note kind="detail" tone="soft">
            {note}
          </Note>
        )}
      </View>
      {state !== "tooShort" && count === 0 && (
        <EmptyState waiting={!hasAnswer} message={newsText.noMatches} />
      )}
    </>
  );
};

const SearchScreen = (): ReactElement => {
  const [typed, setTyped] = useState("");
  const query = typed.trim();
  const { state, hits, askAgain } = useSearch(query);
  const stories = hits.map(({ story }) => story);
  return (
    <Screen withBackHeader noScrollView title={newsText.search}>
      <View style={styles.field}>
        <TextField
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
        header={<Status state={state} count={hits.length} />}
        scrollResetKey={query}
        data={hits}
        keyExtractor={({ story }) => story.id}
        renderItem={({ item }) => (
          <StoryCard story={item.story} list={stories} snippet={snippetOf(item)} />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GAP },
  // On one line where they fit, so that the cards do not move when "Searching" goes.
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: GAP,
  },
});

export default SearchScreen;
