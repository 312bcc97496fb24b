import type { ReactElement } from "react";
import { View } from "react-native";

import { GAP } from "@/constants/theme";

import AppText from "./AppText";
import Card from "./Card";

/** Named values on one card. One that is missing is left out. */
const FactsCard = ({
  facts,
}: {
  facts: [name: string, value: string | undefined][];
}): ReactElement => (
  <Card style={{ gap: GAP }}>
    {facts
      .filter(([, value]) => value)
      .map(([name, value]) => (
        <View key={name} accessible>
          <AppText kind="caption" tone="soft">
            {name}
          </AppText>
          <AppText selectable>{value}</AppText>
        </View>
      ))}
  </Card>
);

export default FactsCard;
