import type { ReactElement, ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { commonText } from "@/constants/strings/common";
import { COLUMN_WIDTH, GUTTER } from "@/constants/theme";
import { useColors } from "@/src/hooks/useColors";

import AppText from "./AppText";
import IconButton from "./IconButton";

type Props = { title: string; onClose: () => void; children: ReactNode };

const Sheet = ({ title, onClose, children }: Props): ReactElement => {
  const { page } = useColors();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <View style={[styles.backdrop, { paddingLeft: left, paddingRight: right }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
        <View style={[styles.sheet, { backgroundColor: page, paddingBottom: bottom }]}>
          <View style={styles.head}>
            <AppText kind="lead" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton name="close" label={commonText.cancel} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: "rgba(0,0,0,0.5)" },
  outside: { flex: 1 },
  sheet: {
    maxHeight: "85%",
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  head: { flexDirection: "row", alignItems: "center", paddingLeft: GUTTER, padding: 8 },
  title: { flex: 1 },
  content: { padding: GUTTER, paddingTop: 0, gap: 8 },
});

export default Sheet;
