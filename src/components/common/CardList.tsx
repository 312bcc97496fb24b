import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, GUTTER } from "@/constants/theme";
import type { Refresh } from "@/src/hooks/useRefresh";

type Props<T> = Pick<FlashListProps<T>, "data" | "renderItem" | "keyExtractor" | "getItemType"> & {
  /** Scrolls with the list, so that large text never leaves the list without room. */
  header: ReactNode;
  refresh?: Refresh;
};

const Gap = (): ReactElement => <View style={styles.gap} />;

const CardList = <T,>({ header, refresh, ...list }: Props<T>): ReactElement => (
  <FlashList
    {...list}
    ListHeaderComponent={<View style={styles.header}>{header}</View>}
    ItemSeparatorComponent={Gap}
    contentContainerStyle={styles.content}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={{ disabled: true }}
    refreshing={refresh?.pulled}
    onRefresh={refresh?.refresh}
  />
);

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  header: { gap: GAP, paddingBottom: GAP },
  gap: { height: GAP },
});

export default CardList;
