import { loadCity } from "@/scripts/city/loadCity";
import { NATIVE_NAMES } from "@/src/widgets/kinds";

import { expect, test } from "./fixtures";
import type { Phone } from "./phone/phone";
import { STORIES } from "./sampleNews";

const [restaurant] = loadCity("sample").restaurants;
/** Whole, since stories mention the committee too. */
const MEETING = /^School Committee$/;
const COMMUNITY_EVENT = "Toddler Story Time";
const TAB_BAR = /^Dining$/;

type Destination = { path: string; shows: string | RegExp; hides?: string | RegExp };

const TABS: Destination[] = [
  { path: "news?list=trending", shows: "Most read this week" },
  { path: "events", shows: COMMUNITY_EVENT },
  { path: "news", shows: STORIES[0].title, hides: "Most read this week" },
  { path: "events?source=government", shows: MEETING, hides: COMMUNITY_EVENT },
  { path: "events?source=community", shows: COMMUNITY_EVENT, hides: MEETING },
  { path: "weather", shows: "Feels like" },
  { path: "dining", shows: /^Spin$/ },
  { path: "more", shows: "311 Report" },
];

const SCREENS: Destination[] = [
  { path: `story/${STORIES[20].id}`, shows: STORIES[20].opening },
  { path: "search", shows: "at least 2 characters" },
  { path: "player", shows: "Skip forward" },
  { path: `restaurant/${restaurant.id}`, shows: restaurant.address },
  { path: "report", shows: "Pothole" },
  { path: "notifications", shows: "Morning Briefing" },
  { path: "listening", shows: "Australian" },
  { path: "widgets", shows: "Latest Stories" },
  { path: "about", shows: "Clear all data" },
  { path: "privacy", shows: "Nothing is collected" },
].map((screen) => ({ ...screen, hides: TAB_BAR }));

async function arrive(phone: Phone, { path, shows, hides }: Destination): Promise<void> {
  const hasArrived = (): boolean => phone.shows(shows) && !(hides && phone.shows(hides));
  expect(hasArrived(), `${path} cannot be told from the screen before it`).toBe(false);
  phone.open(`localnews://${path}`);
  await phone.waitFor(`${path} to show “${shows}”`, hasArrived);
}

test("every link works while the app is open", async ({ phone }) => {
  phone.open();
  await phone.see(STORIES[0].title);
  for (const destination of [...SCREENS, ...TABS]) await arrive(phone, destination);
  phone.open("localnews://listen");
  await phone.hear(STORIES[0].title);
});

test("every link works from a cold start, and Back leads to a tab", async ({ phone }) => {
  await phone.loadOnce();
  for (const destination of [...SCREENS, ...TABS]) {
    await arrive(phone, destination);
    if (SCREENS.includes(destination)) await phone.goBack();
    await phone.see(TAB_BAR);
    phone.kill();
  }
});

test("a link opens a scene that iOS had discarded, and not the scene after it", async ({
  phone,
  platform,
}) => {
  test.skip(platform !== "ios", "Android has no scenes");
  const story = STORIES[20];
  phone.open();
  await phone.see(STORIES[0].title);
  phone.leave();
  await phone.openInNewScene(`localnews://story/${story.id}`);
  await phone.see(story.opening);

  phone.open("localnews://weather");
  await phone.see("Feels like");
  phone.leave();
  await phone.openInNewScene();
  await phone.see(STORIES[0].title);
});

test("a widget opens its meeting, and so does the reminder that is set there", async ({
  phone,
}) => {
  const { device } = phone;
  device.widgets.set(NATIVE_NAMES.meetings, "");
  await phone.loadOnce();
  phone.open(device.widgets.get(NATIVE_NAMES.meetings)?.match(/localnews:\/\/event\/[^"\\]+/)?.[0]);
  await phone.tap("Remind Me");
  expect(phone.shows(MEETING)).toBe(true);
  await phone.waitFor("a reminder", () => device.notifications.size > 0);
  const [reminder] = device.notifications.values();
  expect(reminder.trigger?.timestamp).toBe(Date.parse("2027-01-06T18:00-05:00"));

  phone.kill();
  device.tappedNotification = reminder;
  phone.open();
  await phone.see("Remind Me");
  expect(phone.shows(MEETING)).toBe(true);
});
