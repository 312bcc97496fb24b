import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { commonText } from "@/constants/strings/common";
import { COLUMN_WIDTH, GAP, GUTTER, type Tone } from "@/constants/theme";
import { useColors } from "@/src/hooks/useColors";
import type { Refresh } from "@/src/hooks/useRefresh";

import AppText from "./AppText";
import IconButton from "./IconButton";

type Props = {
  title?: string;
  back?: boolean;
  actions?: ReactNode;
  ground?: Tone;
  /** The children scroll by themselves. */
  bare?: boolean;
  refresh?: Refresh;
  children: ReactNode;
};

const Screen = ({
  title,
  back,
  actions,
  ground = "page",
  bare,
  refresh,
  children,
}: Props): ReactElement => {
  const navigation = useNavigation();
  const backgroundColor = useColors()[ground];
  const { top } = useSafeAreaInsets();
  const pull = refresh && (
    <RefreshControl refreshing={refresh.pulled} onRefresh={refresh.refresh} />
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor }]}>
      <View style={[styles.fill, styles.column, { paddingTop: top }]}>
        <View style={[styles.header, back && styles.withBack]}>
          {back && <IconButton name="back" label={commonText.back} onPress={navigation.goBack} />}
          <View style={styles.fill}>
            {title && (
              <AppText kind="title" role="heading">
                {title}
              </AppText>
            )}
          </View>
          {actions}
        </View>
        {bare ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={pull}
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
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 64,
    paddingLeft: GUTTER,
    paddingRight: 6,
  },
  withBack: { paddingLeft: 4 },
  content: { padding: GUTTER, paddingTop: 0, gap: GAP },
});

export default Screen;
