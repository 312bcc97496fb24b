import { TextDecoder } from "node:util";

// Expo's own decoder reads only UTF-8.
Object.defineProperty(globalThis, "TextDecoder", { value: TextDecoder, configurable: true });

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// These have no native side under Jest, and the track player throws when it is imported.
jest.mock("expo-speech", () => jest.requireActual("./fakes/speech"));
jest.mock("react-native-track-player", () => jest.requireActual("./fakes/trackPlayer"));
jest.mock("expo-notifications", () => jest.requireActual("./fakes/notifications"));
