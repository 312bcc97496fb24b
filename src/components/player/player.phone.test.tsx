import { saveStories, startFreshEachTest, wait } from "@/test/fakes/phone";

import Slider from "@react-native-community/slider";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { brand } from "@/constants/theme";
import ListenCard from "@/src/components/news/ListenCard";
import { queryClient } from "@/src/hooks/queryClient";
import { changeVoice, listen, playlist } from "@/src/services/listening/listening";
import { markStory } from "@/src/services/news/storyMarks";
import { changeSettings } from "@/src/services/settings/settings";
import { story } from "@/test/fakes/records";
import { engine } from "@/test/fakes/speech";

import MiniBar from "./MiniBar";
import PlayerScreen from "./PlayerScreen";

const Stack = createNativeStackNavigator();
const SIDEWAYS = { top: 0, bottom: 0, left: 47, right: 48 };
const stories = Array.from({ length: 12 }, (_, place) =>
  story(place + 1, { wordCount: 320, briefWordCount: 73 }),
);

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

test("in brief, the card says so and counts the openings", async () => {
  await run(() => changeSettings({ inBrief: true }));
  await show(<ListenCard stories={stories} list="latest" />);
  expect(details()).toBe("12 in brief · 6 min");
});

test("the card offers its own list while the other segment plays", async () => {
  await run(() => listen("latest"));
  await show(<ListenCard stories={stories.slice(0, 2)} list="trending" />);
  expect(details()).toBe("2 stories · 4 min");
});

describe("the player", () => {
  const slider = () => screen.getByRole("slider", { name: "Place in the story" });
  const step = (actionName: string) =>
    run(() => fireEvent(slider(), "accessibilityAction", { nativeEvent: { actionName } }));

  async function open(): Promise<void> {
    await run(() => listen("latest"));
    await show(<PlayerScreen />);
  }

  test("goes to a tapped sentence, and marks it", async () => {
    await open();
    await run(() => fireEvent.press(screen.getByText("Ending of 1.")));
    expect(engine.saying()).toBe("Ending of 1.");
    expect(screen.getByText("Ending of 1.")).toHaveStyle({ backgroundColor: brand.highlight });
    expect(screen.getByText("Opening of 1.")).not.toHaveStyle({ backgroundColor: brand.highlight });
  });

  test("steps its slider by sentence, within the story", async () => {
    await open();
    await step("decrement");
    await step("increment");
    expect(engine.saying()).toBe("Opening of 1.");
    await step("increment");
    await step("increment");
    expect(slider().props["aria-valuetext"]).toBe("Sentence 2 of 2");
    expect(engine.said.map(({ text }) => text)).toEqual([
      "Story 1",
      "Opening of 1.",
      "Ending of 1.",
    ]);
  });

  test("does not move the thumb under a finger", async () => {
    await open();
    await step("increment");
    const thumb = () => screen.UNSAFE_getByType(Slider);
    await run(() => thumb().props.onSlidingStart(1));
    await run(engine.finish);
    expect([engine.saying(), thumb().props.value]).toEqual(["Ending of 1.", 1]);
    await run(() => thumb().props.onSlidingComplete(0));
    expect([engine.saying(), thumb().props.value]).toEqual(["Story 1", 0]);
  });

  test("moves nothing when the thumb is let go after its story has ended", async () => {
    await open();
    const thumb = () => screen.UNSAFE_getByType(Slider);
    await run(() => thumb().props.onSlidingStart(0));
    await run(playlist.next);
    await run(() => thumb().props.onSlidingComplete(2));
    expect(engine.saying()).toBe("Story 2");
  });

  test("gives a screen reader no progress while the voice speaks", async () => {
    jest
      .mocked(AccessibilityInfo.isScreenReaderEnabled)
      .mockResolvedValueOnce(true)
      .mockResolvedValueOnce(true);
    await open();
    expect(slider().props["aria-valuetext"]).toBeUndefined();
    await run(() => fireEvent.press(screen.getByLabelText("Pause")));
    expect(slider().props["aria-valuetext"]).toBe("Title");
  });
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
