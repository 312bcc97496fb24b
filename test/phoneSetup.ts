import { TextDecoder } from "node:util";

// Expo's own decoder reads only UTF-8.
Object.defineProperty(globalThis, "TextDecoder", { value: TextDecoder, configurable: true });

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
