import type { StaticScreenProps } from "@react-navigation/native";
import fonts from "generated:reader-fonts";
import type { ReactElement } from "react";

import { newsText } from "@/constants/strings/news";
import BackButton from "@/src/components/common/BackButton";
import EmptyState from "@/src/components/common/EmptyState";
import IconButton from "@/src/components/common/IconButton";
import Screen from "@/src/components/common/Screen";
import { readerPage } from "@/src/data/news/readerPage";
import { joinParts } from "@/src/data/text/text";
import { longDate } from "@/src/data/time/format";
import { dayAt } from "@/src/data/time/zone";
import { useArticle } from "@/src/hooks/useArticle";
import { useColors } from "@/src/hooks/useColors";
import { useFontScale } from "@/src/hooks/useFontScale";
import { useOpenedList } from "@/src/hooks/useOpenedList";
import { useStoryLink } from "@/src/hooks/useStoryLink";
import { city } from "@/src/services/app/environment";
import { openLink } from "@/src/services/links/externalLinks";
import { listenFrom } from "@/src/services/listening/listening";
import { shareStory } from "@/src/services/platform/share";

import PageView from "./PageView";

const Reader = ({ id }: { id: string }): ReactElement => {
  const { article, waiting, retry } = useArticle(id);
  const list = useOpenedList(id);
  const openStoryLink = useStoryLink(article?.story.id);
  const colors = useColors();
  const fontScale = useFontScale();
  if (!article) {
    return (
      <Screen background="card" leading={<BackButton />}>
        <EmptyState
          waiting={waiting}
          message={newsText.unavailable}
          hint={retry ? newsText.notLoaded : newsText.withdrawn}
          onPress={retry}
        />
      </Screen>
    );
  }
  const { story } = article;
  const date = longDate(dayAt(Date.parse(story.publishedAt), city.timeZone));
  // A line breaks neither inside the date nor before a dot.
  const byline = joinParts(
    [story.section, story.author, date.replaceAll(" ", "\u00a0")],
    "\u00a0· ",
  );
  const html = readerPage(article, byline, city.newsroom, { fontScale, fonts });
  const actions = (
    <>
      <IconButton
        name="headphones"
        label={newsText.listenFromHere}
        onPress={() => listenFrom(story, list)}
      />
      <IconButton name="share" label={newsText.share} onPress={() => shareStory(story)} />
      <IconButton
        name="external"
        label={newsText.openOriginal}
        onPress={() => openLink(story.url)}
      />
    </>
  );
  return (
    <Screen noScrollView background="card" leading={<BackButton />} actions={actions}>
      <PageView html={html} title={story.title} background={colors.card} onLink={openStoryLink} />
    </Screen>
  );
};

/** A link can give this screen another story, which must not inherit the last one's text or place. */
const ReaderScreen = ({ route }: StaticScreenProps<{ id: string }>): ReactElement => (
  <Reader key={route.params.id} id={route.params.id} />
);

export default ReaderScreen;
