import { city } from "@/src/services/app/environment";
import { newsSlot, type SavedNews } from "@/src/storage/news";

import { useStored } from "./useStored";

const NEWS = newsSlot(city);

export const useNews = (): SavedNews | undefined => useStored(NEWS);
