import { useHeaderHeight } from "@react-navigation/elements";
import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from "react";
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN_WIDTH, GAP, GUTTER, type Tone } from "@/constants/theme";
import { useColors } from "@/src/hooks/useColors";
import type { Refresh } from "@/src/hooks/useRefresh";

import ScreenHeader, { type HeaderProps } from "./ScreenHeader";

type Props = HeaderProps & {
  /** The screen is under the system's header, which has Back and shows only `title`. */
  withBackHeader?: boolean;
  /** Stays under the header, in view wherever the content is scrolled to. */
  banner?: ReactNode;
  background?: Tone;
  /** No ScrollView around the children, which are a list or a web view with their own. */
  noScrollView?: boolean;
  refresh?: Refresh;
  children: ReactNode;
};

const Screen = ({
  withBackHeader,
  banner,
  background = "page",
  noScrollView,
  refresh,
  children,
  ...header
}: Props): ReactElement => {
  const navigation = useNavigation();
  const backgroundColor = useColors()[background];
  const { left, right } = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  const { title = "" } = header;
  useLayoutEffect(() => {
    if (withBackHeader) navigation.setOptions({ title });
  }, [withBackHeader, navigation, title]);

  const refreshControl = refresh && (
    <RefreshControl refreshing={refresh.pulled} onRefresh={refresh.refresh} />
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={withBackHeader ? headerHeight : 0}
      style={[styles.fill, { backgroundColor, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.fill, styles.column]}>
        {!withBackHeader && <ScreenHeader {...header} />}
        <View style={styles.banner}>
          {banner}
          {/* An empty last child: `gap` then adds a margin only when there is a banner. */}
          <View />
        </View>
        {noScrollView ? (
          children
        ) : (
          <ScrollView
            ref={scrollView}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  banner: { paddingHorizontal: GUTTER, gap: 8 },
  content: { padding: GUTTER, paddingTop: 0, gap: GAP },
});

export default Screen;
