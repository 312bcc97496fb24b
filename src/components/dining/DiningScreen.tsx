import { type ReactElement, useRef, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { commonText } from "@/constants/strings/common";
import { diningText } from "@/constants/strings/dining";
import { GAP } from "@/constants/theme";
import ActionRow from "@/src/components/common/ActionRow";
import CardList, { type CardListRef } from "@/src/components/common/CardList";
import EmptyState from "@/src/components/common/EmptyState";
import Heading from "@/src/components/common/Heading";
import Picker from "@/src/components/common/Picker";
import Screen from "@/src/components/common/Screen";
import TextField from "@/src/components/common/TextField";
import ToggleRow from "@/src/components/common/ToggleRow";
import {
  cuisinesOf,
  type DiningFilters,
  filterRestaurants,
  type Restaurant,
  spin,
} from "@/src/data/dining/restaurant";
import { useFavouriteIds } from "@/src/hooks/useDining";
import { useHasLargeText } from "@/src/hooks/useHasLargeText";
import { city } from "@/src/services/app/environment";
import type { Option } from "@/src/types/choices";

import RestaurantCard from "./RestaurantCard";
import SpinResult from "./SpinResult";

type Filters = Omit<DiningFilters, "ids"> & { onlyFavourites: boolean };
/** `count` is a key that mounts the result afresh, so that it is announced and scrolled to again. */
type Spin = { pick?: Restaurant; filters?: Filters; count: number };

const withAll = (names: string[]): Option<string | undefined>[] => [
  { value: undefined, label: commonText.all },
  ...names.map((name) => ({ value: name, label: name })),
];

const DiningScreen = (): ReactElement => {
  const [filters, setFilters] = useState<Filters>({ query: "", onlyFavourites: false });
  const [lastSpin, setLastSpin] = useState<Spin>({ count: 0 });
  const list = useRef<CardListRef>(null);
  const hasLargeText = useHasLargeText();
  const favouriteIds = useFavouriteIds();
  const { query, village, cuisine, onlyFavourites } = filters;
  const ids = onlyFavourites ? favouriteIds : undefined;
  const matches = filterRestaurants(city.restaurants, { query, village, cuisine, ids });
  const { pick, count } = lastSpin;
  const isSpinCurrent = lastSpin.filters === filters;
  const change = (changes: Partial<Filters>): void => setFilters({ ...filters, ...changes });

  /** Only after a spin: scrolling while a search is typed would move the field out of view. */
  function scrollToSpinResult({ nativeEvent }: LayoutChangeEvent): void {
    if (isSpinCurrent) list.current?.scrollIntoView(nativeEvent.layout);
  }

  const header = (
    <>
      <TextField
        label={diningText.search}
        placeholder={hasLargeText ? diningText.search : diningText.searchPlaceholder}
        value={query}
        onChangeText={(text) => change({ query: text })}
        autoCorrect={false}
        returnKeyType="search"
      />
      <View style={styles.pickers}>
        <Picker
          label={diningText.village}
          options={withAll(city.villages)}
          value={village}
          onChange={(value) => change({ village: value })}
        />
        <Picker
          label={diningText.cuisine}
          options={withAll(cuisinesOf(city.restaurants))}
          value={cuisine}
          onChange={(value) => change({ cuisine: value })}
        />
      </View>
      <ToggleRow
        label={diningText.favourites}
        value={onlyFavourites}
        onChange={(on) => change({ onlyFavourites: on })}
      />
      <ActionRow
        main
        label={diningText.spin}
        icon="dice"
        onPress={() =>
          setLastSpin({ pick: spin(matches, pick) ?? pick, filters, count: count + 1 })
        }
      />
      {pick && isSpinCurrent && matches.includes(pick) && (
        <SpinResult key={count} pick={pick} onLayout={scrollToSpinResult} />
      )}
      {matches.length === 0 ? (
        <View key={`none-${count}`} onLayout={scrollToSpinResult}>
          <EmptyState message={diningText.noMatches} />
        </View>
      ) : (
        <Heading>{diningText.count(matches.length)}</Heading>
      )}
    </>
  );
  return (
    <Screen noScrollView title={commonText.tabs.Dining}>
      {city.restaurants.length === 0 ? (
        <EmptyState message={diningText.noDirectory(city.name)} />
      ) : (
        <CardList
          ref={list}
          header={header}
          data={matches}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <RestaurantCard restaurant={item} />}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ pickers: { flexDirection: "row", flexWrap: "wrap", gap: GAP } });

export default DiningScreen;
