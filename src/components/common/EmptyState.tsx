import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { commonText } from "@/constants/strings/common";
import { GAP, GUTTER } from "@/constants/theme";
import { useColors } from "@/src/hooks/useColors";

import ActionRow from "./ActionRow";
import AnnouncedText from "./AnnouncedText";
import AppText from "./AppText";

type Props = {
  message: string;
  hint?: string;
  action?: string;
  onPress?: () => void;
  waiting?: boolean;
};

/** Shown in place of content: a spinner while `waiting`, else why it is empty and what to do. */
const EmptyState = ({ message, hint, action, onPress, waiting }: Props): ReactElement => {
  const { news } = useColors();
  if (waiting) {
    return (
      <ActivityIndicator
        aria-label={commonText.loading}
        size="large"
        color={news}
        style={styles.box}
      />
    );
  }
  return (
    <View style={styles.box}>
      <AnnouncedText kind="row" style={styles.centred}>
        {message}
      </AnnouncedText>
      {hint && (
        <AppText tone="soft" style={styles.centred}>
          {hint}
        </AppText>
      )}
      {onPress && (
        <ActionRow
          main
          label={action ?? commonText.retry}
          icon={action ? "back" : "refresh"}
          onPress={onPress}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { paddingVertical: 40, paddingHorizontal: GUTTER, gap: GAP },
  centred: { textAlign: "center" },
});

export default EmptyState;
