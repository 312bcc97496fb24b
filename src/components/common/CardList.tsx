import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from "react";
import { Keyboard, type LayoutRectangle, StyleSheet, View, type ViewProps } from "react-native";

import { GAP, GUTTER } from "@/constants/theme";
import type { Refresh } from "@/src/hooks/useRefresh";
import { useScrollAnchor } from "@/src/hooks/useScrollAnchor";

export type CardListRef = {
  /** Scrolls down just far enough to show a part of the header, or else as much of it as fits. */
  scrollIntoView(part: LayoutRectangle): void;
};

type Props<T> = Pick<FlashListProps<T>, "data" | "renderItem" | "getItemType"> & {
  keyExtractor: (item: T) => string;
  /** Scrolls with the list, so that large text never leaves the list without room. */
  header: ReactNode;
  refresh?: Refresh;
  /** When this changes the list is another list, and starts at its top. */
  scrollResetKey?: string;
  ref?: Ref<CardListRef>;
};

const Gap = (): ReactElement => <View style={styles.gap} />;

/**
 * A cell's size is reported late, and FlashList throws if the list has shrunk past the cell by
 * then. So the report goes to the cell as it is now, or nowhere.
 */
const Cell = ({ onLayout, ...props }: ViewProps): ReactElement => {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
};

const CardList = <T,>({
  header,
  refresh,
  scrollResetKey,
  ref,
  ...props
}: Props<T>): ReactElement => {
  const list = useRef<FlashListRef<T>>(null);
  // FlashList's own figure moves when the header changes size, though nothing has scrolled.
  const scrollOffset = useRef(0);
  const holdPlace = useScrollAnchor(list, props.keyExtractor, scrollResetKey);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToTop(), [scrollResetKey]);
  useImperativeHandle(ref, () => ({
    scrollIntoView({ y, height }) {
      if (!list.current) return;
      const offset = Math.min(y, y + height + GAP - list.current.getWindowSize().height);
      if (offset > scrollOffset.current) list.current.scrollToOffset({ offset, animated: false });
    },
  }));
  return (
    <FlashList
      {...props}
      ref={list}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
        holdPlace();
      }}
      onCommitLayoutEffect={holdPlace}
      refreshing={refresh?.pulled}
      onRefresh={refresh?.refresh}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  header: { gap: GAP, paddingBottom: GAP },
  gap: { height: GAP },
});

export default CardList;
