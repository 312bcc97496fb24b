import { randomUUID } from "expo-crypto";

import type { PushMessage, PushService } from "./types";

const listeners = new Set<(message: PushMessage) => Promise<void>>();

/** The spec's local version. It has no server: its token goes nowhere, and `emit` is its sender. */
export const localPush: PushService & { emit(message: PushMessage): Promise<void> } = {
  register: async () => `local-${randomUUID()}`,
  unregister: () => Promise.resolve(),

  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  async emit(message) {
    await Promise.all([...listeners].map((listener) => listener(message)));
  },
};
