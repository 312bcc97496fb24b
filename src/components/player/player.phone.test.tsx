import { saveStories, startFreshEachTest, wait } from "@/test/fakes/phone";

import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import ListenCard from "@/src/components/news/ListenCard";
import { queryClient } from "@/src/hooks/queryClient";
import { changeVoice, listen } from "@/src/services/listening/listening";
import { markStory } from "@/src/services/news/storyMarks";
import { changeSettings } from "@/src/services/settings/settings";
import { story } from "@/test/fakes/records";
import { engine } from "@/test/fakes/speech";

import MiniBar from "./MiniBar";
import PlayerScreen from "./PlayerScreen";

const Stack = createNativeStackNavigator();
const SIDEWAYS = { top: 0, bottom: 0, left: 47, right: 48 };
const stories = Array.from({ length: 12 }, (_, place) => story(place + 1, { wordCount: 320 }));

async function run(step: () => unknown = () => undefined): Promise<void> {
  await act(async () => void step());
  await act(() => wait(300));
}

async function show(element): Promise<void> {
  render(
    <QueryClientProvider client={queryClient}>
      <SafeAreaInsetsContext value={SIDEWAYS}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </SafeAreaInsetsContext>
    </QueryClientProvider>,
  );
  await run();
}

const card = () => screen.getByRole("button", { name: "Listen" });
const details = () => card().props.accessibilityValue.text;

startFreshEachTest();
beforeEach(() => saveStories(stories));
afterEach(() => queryClient.clear());

test("the card is one stop that counts what is unheard, at the chosen length and speed", async () => {
  await show(<ListenCard stories={stories} list="latest" />);
  expect(details()).toBe("12 stories · 24 min");
  await run(() => changeSettings({ playlistLength: 10 }));
  await run(() => changeVoice({ speed: 1.25 }));
  expect(details()).toBe("10 stories · 16 min");
  await run(() => stories.slice(0, 7).forEach(({ id }) => markStory(id, "heard")));
  expect(details()).toBe("3 unheard · 5 min");
  await run(() => stories.slice(7, 10).forEach(({ id }) => markStory(id, "heard")));
  expect(details()).toBe("All heard · play again");
  await run(() => fireEvent.press(card()));
  expect(engine.saying()).toBe("Story 1");
  await run(() => fireEvent.press(card()));
  expect([engine.saying(), details()]).toEqual([undefined, "Resume · 10 left · 16 min"]);
});

test("the card gives no minutes for stories without a word count", async () => {
  await show(<ListenCard stories={[story(1)]} list="latest" />);
  expect(details()).toBe("1 story");
});

test("an empty list has no card", async () => {
  await show(<ListenCard stories={[]} list="trending" />);
  expect(screen.queryByText("Listen")).toBeNull();
});

test.each([
  ["mini-bar", <MiniBar key="bar" />],
  ["player", <PlayerScreen key="player" />],
])("the %s keeps its buttons clear of a sideways phone's own", async (_, element) => {
  await run(() => listen("latest"));
  await show(element);
  const styles = [];
  for (let node = screen.getByLabelText("Skip forward"); node; node = node.parent) {
    styles.push(StyleSheet.flatten(node.props.style));
  }
  expect(styles).toContainEqual(expect.objectContaining({ paddingLeft: 47, paddingRight: 48 }));
});
