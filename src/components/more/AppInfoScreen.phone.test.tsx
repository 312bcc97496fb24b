import { startFreshEachTest } from "@/test/fakes/phone";

import { fireEvent, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { city } from "@/src/services/app/environment";
import { renderScreen } from "@/test/renderScreen";

import AppInfoScreen from "./AppInfoScreen";
import PrivacyScreen from "./PrivacyScreen";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

const press = (name: string) => fireEvent.press(screen.getByRole("button", { name }));

startFreshEachTest();
beforeEach(() => Object.assign(city, { contact: undefined, privacyUrl: undefined }));

test.each([
  ["desk@news.example.org", "Send an email", "mailto:desk@news.example.org"],
  ["https://news.example.org/contact", "Open the contact page", "https://news.example.org/contact"],
])("About shows the contact %s, and opens it", async (contact, label, address) => {
  city.contact = contact;
  await renderScreen(AppInfoScreen);
  expect(screen.getByText(contact, { exact: false })).toBeTruthy();
  press(label);
  expect(openURL).toHaveBeenLastCalledWith(address);
});

test.each([AppInfoScreen, PrivacyScreen])(
  "%p links to a hosted policy, if there is one",
  async (Page) => {
    await renderScreen(Page);
    expect(screen.queryByText(/privacy policy online|Contact us/)).toBeNull();
    city.privacyUrl = "https://news.example.org/privacy";
    await renderScreen(Page);
    press("Read the privacy policy online");
    expect(openURL).toHaveBeenLastCalledWith(city.privacyUrl);
  },
);
