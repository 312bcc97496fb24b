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
  /** When this changes, as with a new search or filter, the list scrolls to its top. */
  scrollResetKey?: string;
  ref?: Ref<CardListRef>;
};

const Gap = (): ReactElement => <View style={styles.gap} />;

/**
 * `onLayout` fires late, and FlashList throws if the list has shrunk past the cell by then. So this
 * calls the cell's current `onLayout`, or nothing once the cell is unmounted.
 */
const Cell = ({ onLayout, ...props }: ViewProps): ReactElement => {
  const latestOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    latestOnLayout.current = onLayout;
    return () => {
      latestOnLayout.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => latestOnLayout.current?.(event)} />;
};

const CardList = <T,>({
  header,
  refresh,
  scrollResetKey,
  ref,
  ...props
}: Props<T>): ReactElement => {
  const list = useRef<FlashListRef<T>>(null);
  // FlashList's own scroll offset changes when the header changes size, though nothing has scrolled.
  const scrollOffset = useRef(0);
  const keepScrollAnchor = useScrollAnchor(list, props.keyExtractor, scrollResetKey);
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
        keepScrollAnchor();
      }}
      onCommitLayoutEffect={keepScrollAnchor}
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
