import type { ReactElement } from "react";

import type { Tone } from "@/constants/theme";
import { joinParts } from "@/src/data/text/text";

import AppText from "./AppText";
import Card from "./Card";
import Touchable from "./Touchable";

type Props = { title: string; subtitle: string; tone: Tone; detail: string; onPress: () => void };

/** An event or a restaurant in its list. A screen reader reads it as one item, title first. */
const ListCard = ({ title, subtitle, tone, detail, onPress }: Props): ReactElement => (
  <Touchable aria-label={joinParts([title, subtitle, detail], ". ")} onPress={onPress}>
    <Card style={{ gap: 2 }}>
      <AppText kind="headline">{title}</AppText>
      {subtitle !== "" && (
        <AppText kind="detail" tone={tone}>
          {subtitle}
        </AppText>
      )}
      <AppText kind="detail" tone="soft">
        {detail}
      </AppText>
    </Card>
  </Touchable>
);

export default ListCard;
