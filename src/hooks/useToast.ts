import { toast } from "@/src/services/app/toast";

import { useObservable } from "./useObservable";

export const useToast = (): string | undefined => useObservable(toast);
