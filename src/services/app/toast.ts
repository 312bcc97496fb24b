import { commonText } from "@/constants/strings/common";

import { observable } from "./observable";

const SHOWN_FOR_MS = 5000;

export const toast = observable<string | undefined>(undefined);

let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string): void {
  clearTimeout(timer);
  toast.set(message);
  timer = setTimeout(() => toast.set(undefined), SHOWN_FOR_MS);
}

/** Shows a toast if a resident's change cannot be saved. Never rejects. */
export function toastIfNotSaved(saving: Promise<unknown>): Promise<void> {
  return saving.then(
    () => undefined,
    () => showToast(commonText.notSaved),
  );
}
