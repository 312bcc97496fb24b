import { openURL } from "expo-linking";

import { openDirections } from "./externalLinks";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

test("an address reaches the maps app whole, whatever marks it holds", async () => {
  await openDirections({ name: "Lotus", address: "Elm & Oak #2", village: "Millbrook" });
  const [[link]] = jest.mocked(openURL).mock.calls;
  expect([...new URL(link).searchParams.values()]).toEqual(["Elm & Oak #2, Millbrook, Test City"]);
});
