import type { ReactElement } from "react";

import type { Tone } from "@/constants/theme";
import { joinParts } from "@/src/data/text/text";

import AppText from "./AppText";
import Card from "./Card";
import Touch from "./Touch";

type Props = { title: string; lead: string; tone: Tone; detail: string; onPress: () => void };

/** An event or a restaurant in its list: one stop for a screen reader, title first. */
const ListCard = ({ title, lead, tone, detail, onPress }: Props): ReactElement => (
  <Touch aria-label={joinParts([title, lead, detail], ". ")} onPress={onPress}>
    <Card style={{ gap: 2 }}>
      <AppText kind="headline">{title}</AppText>
      {lead !== "" && (
        <AppText kind="detail" tone={tone}>
          {lead}
        </AppText>
      )}
      <AppText kind="detail" tone="soft">
        {detail}
      </AppText>
    </Card>
  </Touch>
);

export default ListCard;
