import { saveStories, startFreshEachTest, wait } from "@/test/fakes/phone";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Alert } from "react-native";

import { city } from "@/src/services/app/environment";
import { story } from "@/test/fakes/records";

import AppInfoScreen from "./AppInfoScreen";
import PrivacyScreen from "./PrivacyScreen";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));
jest.mock("@/src/components/common/Screen", () => jest.requireActual("react-native").View);

const press = (name: string) => fireEvent.press(screen.getByRole("button", { name }));

startFreshEachTest();
beforeEach(() => Object.assign(city, { contact: undefined, privacyUrl: undefined }));

test.each([
  ["desk@news.example.org", "Send an email", "mailto:desk@news.example.org"],
  ["https://news.example.org/contact", "Open the contact page", "https://news.example.org/contact"],
])("About shows the contact %s, and opens it", (contact, label, address) => {
  city.contact = contact;
  render(<AppInfoScreen />);
  expect(screen.getByText(contact, { exact: false })).toBeTruthy();
  press(label);
  expect(openURL).toHaveBeenLastCalledWith(address);
});

test.each([AppInfoScreen, PrivacyScreen])(
  "%p links to a hosted policy, if there is one",
  (Page) => {
    render(<Page />);
    expect(screen.queryByText(/privacy policy online|Contact us/)).toBeNull();
    city.privacyUrl = "https://news.example.org/privacy";
    render(<Page />);
    press("Read the privacy policy online");
    expect(openURL).toHaveBeenLastCalledWith(city.privacyUrl);
  },
);

test("Clear all data asks once through the system's alert, and clears only when agreed", async () => {
  const alert = jest.spyOn(Alert, "alert");
  async function doubleTapAndAnswer(style: string): Promise<string[]> {
    alert.mockClear();
    press("Clear all data");
    press("Clear all data");
    await wait(1000);
    expect(alert).toHaveBeenCalledTimes(1);
    alert.mock.calls[0][2].find((button) => button.style === style).onPress();
    await wait(1000);
    return [...(await AsyncStorage.getAllKeys())];
  }
  await saveStories([story(1)]);
  render(<AppInfoScreen />);
  expect(await doubleTapAndAnswer("cancel")).not.toEqual([]);
  expect(await doubleTapAndAnswer("destructive")).toEqual([]);
});
