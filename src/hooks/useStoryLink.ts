import { StackActions, useNavigation } from "@react-navigation/native";

import { linkedStory } from "@/src/data/news/storyLinks";
import { openLink } from "@/src/services/links/externalLinks";

import { useNews } from "./useNews";

/** How the story `fromId` opens its links: another saved story in the reader, the rest outside. */
export function useStoryLink(fromId: string | undefined): (address: string) => void {
  const navigation = useNavigation();
  const news = useNews();
  return (address) => {
    const story = linkedStory(address, news?.stories ?? []);
    if (story && story.id !== fromId) {
      navigation.dispatch(StackActions.push("Reader", { id: story.id }));
    } else {
      void openLink(address);
    }
  };
}
