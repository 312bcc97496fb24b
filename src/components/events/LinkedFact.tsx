import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import AppText from "@/src/components/common/AppText";
import { type LinkedText, textRuns } from "@/src/data/events/linkedText";
import { useColors } from "@/src/hooks/useColors";
import { openLink } from "@/src/services/links/externalLinks";

/** A named value whose links and written addresses can be tapped. Nothing when it is empty. */
const LinkedFact = ({ name, value }: { name: string; value: LinkedText }): ReactElement | null => {
  const { news } = useColors();
  if (value.text === "") return null;
  const runs = textRuns(value);
  const hasLinks = runs.some(({ url }) => url);
  return (
    // Links cannot be tapped inside an `accessible` view, or in selectable text on Android.
    <View accessible={!hasLinks}>
      <AppText kind="caption" tone="soft">
        {name}
      </AppText>
      <AppText selectable={!hasLinks}>
        {runs.map(({ text, url }, index) =>
          url ? (
            <Text
              key={index}
              role="link"
              onPress={() => openLink(url)}
              style={[styles.link, { color: news }]}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });

export default LinkedFact;
