import { startFreshEachTest, wait } from "@/test/fakes/phone";

import { act, fireEvent, screen } from "@testing-library/react-native";

import { city } from "@/src/services/app/environment";
import { renderScreen } from "@/test/renderScreen";

import DiningScreen from "./DiningScreen";

city.restaurants = ["Lotus", "Fable Thai"].map((name) => ({
  id: name,
  name,
  village: "Millbrook",
  cuisines: [],
  address: "",
}));

startFreshEachTest();

test("a pick goes when the filters change, and does not come back when they loosen", async () => {
  await renderScreen(DiningScreen);
  const search = (text: string) => fireEvent.changeText(screen.getByLabelText("Search"), text);
  const spin = () => fireEvent.press(screen.getByLabelText("Spin"));
  search("lotus");
  spin();
  await act(() => wait(1000));
  expect(screen.getByText("Spin picked Lotus")).toBeTruthy();
  search("zzqx");
  spin();
  search("");
  expect(screen.queryByText(/Spin picked/)).toBeNull();
  spin();
  await act(() => wait(1000));
  expect(screen.getByText("Spin picked Fable Thai")).toBeTruthy();
});
