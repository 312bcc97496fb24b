import { granicusFile } from "@/test/fakes/calendarFiles";
import { NOW } from "@/test/fakes/records";

import { windowAt } from "./event";
import { readGranicus } from "./granicus";
import { NoEventsError } from "./occurrence";

const window = windowAt(NOW, "America/New_York", 35);
const read = (xml: string, onProblem?: () => void) =>
  readGranicus(xml, "https://city.test/feed", window, onProblem);

test.each([
  ["Finance", "01/11/2027 7:00 PM", "2027-01-12T00:00:00.000Z", undefined],
  [
    "Signs (VII)",
    "1/12/2027 6 PM - 8:00 PM",
    "2027-01-12T23:00:00.000Z",
    "2027-01-13T01:00:00.000Z",
  ],
  ["Gala", "01/12/2027 9:00 PM - 1:00 AM", "2027-01-13T02:00:00.000Z", "2027-01-13T06:00:00.000Z"],
  ["Art Show", "01/04/2027 - 02/28/2027", "2027-01-04", "2027-03-01"],
])("reads %s (%s)", async (title, when, startAt, endAt) => {
  expect(await read(granicusFile([`${title} (${when})`]))).toMatchObject([
    { key: "1", title, startAt, endAt },
  ]);
});

test("a description that is escaped twice keeps its link", async () => {
  const description = 'A &amp;amp; B. &amp;lt;a href="/agenda"&amp;gt;Agenda&amp;lt;/a&amp;gt;';
  expect(await read(granicusFile(["Finance (01/11/2027)"], description))).toMatchObject([
    {
      description: "A & B. Agenda",
      descriptionLinks: [{ start: 7, end: 13, url: "https://city.test/agenda" }],
    },
  ]);
});

test("an item with no date is named and skipped, and one outside the window is left out", async () => {
  const onProblem = jest.fn();
  expect(await read(granicusFile(["Notice (draft)", "Old (01/05/2027)"]), onProblem)).toEqual([]);
  expect(onProblem.mock.calls).toEqual([[expect.stringContaining("Notice (draft)")]]);
});

test("a feed of another form is a failure, and not an empty calendar", async () => {
  const refusal = await read(granicusFile(["Council - 1/11/2027"])).catch((error) => error);
  expect(refusal.message).toMatch("iCalendar link");
  expect(refusal).not.toBeInstanceOf(NoEventsError);
  await expect(read(granicusFile([]))).rejects.toThrow(NoEventsError);
});
