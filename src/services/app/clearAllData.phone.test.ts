import { finished, startFreshEachTest } from "@/test/fakes/phone";

import { Image } from "expo-image";

import { pushService } from "../notifications/breaking";
import { clearAllData } from "./clearAllData";

startFreshEachTest();

test("Clear all data empties both picture caches and unregisters push", async () => {
  const unregister = jest.spyOn(pushService, "unregister");
  jest.clearAllMocks();
  await finished(clearAllData());
  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(unregister).toHaveBeenCalled();
});
