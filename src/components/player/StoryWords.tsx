import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type Ref, useImperativeHandle, useRef } from "react";
import { StyleSheet, Text } from "react-native";

import { brand, GAP, HEADLINE_FONT, HEADLINE_MAX_SCALE } from "@/constants/theme";
import AppText from "@/src/components/common/AppText";
import { type Passage, passagesOf } from "@/src/data/listening/passages";
import type { Script } from "@/src/data/speech/script";
import { useFollowVoice } from "@/src/hooks/useFollowVoice";

type RowProps = { passage: Passage; current: number; onSelect: (sentence: number) => void };

const PassageRow = ({ passage, current, onSelect }: RowProps): ReactElement => (
  <AppText
    kind="prose"
    color={brand.soft}
    maxScale={HEADLINE_MAX_SCALE}
    style={[styles.row, passage.isHeading && styles.heading]}
  >
    {passage.sentences.map((written, index) => {
      const sentence = passage.start + index;
      return (
        <Text
          key={sentence}
          aria-current={sentence === current}
          style={sentence === current && styles.current}
          onPress={() => onSelect(sentence)}
        >
          {`${written} `}
        </Text>
      );
    })}
  </AppText>
);

/** After the resident has scrolled, a tap or the slider makes the list follow the voice again. */
export type StoryWordsRef = { followAgain(): void };

type Props = Pick<RowProps, "current" | "onSelect"> & {
  script?: Script;
  /** Scrolls with the words. */
  header?: ReactElement;
  ref: Ref<StoryWordsRef>;
};

/** The story's sentences as written, with the one being spoken highlighted and kept in view. */
const StoryWords = ({ script, current, onSelect, header, ref }: Props): ReactElement => {
  const list = useRef<FlashListRef<Passage>>(null);
  const passages = script ? passagesOf(script) : [];
  const following = useFollowVoice(list, passages, current);
  useImperativeHandle(ref, () => ({ followAgain: following.resume }));
  // A browser reports no drag, only the wheel or finger behind it. These props are not in the types.
  const browserScroll = {
    onWheel: following.pause,
    onTouchMove: following.pause,
    tabIndex: 0 as const,
  };
  return (
    <FlashList
      {...browserScroll}
      ref={list}
      data={passages}
      renderItem={({ item }) => <PassageRow passage={item} current={current} onSelect={onSelect} />}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      onCommitLayoutEffect={following.follow}
      onScrollBeginDrag={following.pause}
      onScrollEndDrag={following.pause}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: 24 },
  row: { paddingBottom: GAP },
  heading: { fontFamily: HEADLINE_FONT },
  current: { color: brand.ink, backgroundColor: brand.highlight },
});

export default StoryWords;
