// The archive: every notice for every village, which makes more stories than the app keeps.
import city from "@/cities/sample/city.json";

import type { Draft } from "./features";

// prettier-ignore
const NOTICES = [
  ["Paving crews head to @, where six streets will be resurfaced over two weeks", "Six streets will be resurfaced over two weeks. Driveways stay open, except for an hour while the top coat cools."],
  ["@ playground gets new swings, with a seat that takes a wheelchair", "The old frame came down after 31 years. Its replacement has a seat that takes a wheelchair."],
  ["Mobile library adds a stop in @ and will bring any book that is reserved", "The van carries 2,000 books and will bring any title that is reserved the day before."],
  ["Hydrant flushing begins in @, so tap water may run brown for a few minutes", "Tap water may run brown for a few minutes. It is safe, but the laundry can wait."],
  ["@ neighbors plan a block party and ask everyone to bring a chair", "The street closes at noon. Bring a chair and a dish that serves six."],
  ["New crosswalk signals for @ will give people on foot a seven-second head start", "People on foot will get a seven-second head start before cars may turn."],
  ["@ garden plots open by lottery, with households that have no yard drawn first", "Twenty plots are free this year. Households without a yard are drawn first."],
  ["Bus shelter coming to @ will count down to the next arrival", "It will have a bench, a light and a sign that counts down to the next bus."],
  ["@ volunteers clear the brook of 40 bags of litter and one bicycle", "They filled 40 bags and found one bicycle, which has since been claimed."],
  ["Bike racks installed around @, and shop owners are already asking for more", "Shop owners chose the places, and two asked for more within a week."],
  ["@ firehouse opens its doors and hands out free smoke alarms", "Children can try the hose, and adults can take home a free smoke alarm."],
  ["Streetlights in @ get a warmer glow from lamps that use half the power", "The new lamps use half the power and point down, away from bedroom windows."],
  ["@ walking tour returns with a mile-long route that has no steps", "The route is a mile long and has no steps. It ends at a bakery."],
  ["Compost pickup expands to @, where green bins are due to arrive next week", "Green bins arrive next week and go out on the same day as the trash."],
  ["@ tennis courts to be resurfaced, and two will be lined for pickleball", "Two of the four courts will also be lined for pickleball."],
  ["Food pantry extends hours in @ to serve people who work during the day", "It now stays open until 8 p.m. twice a week. No papers are needed."],
  ["Survey asks what @ needs most, and the answers will shape a year of repairs", "It has nine questions and comes in five languages. Results will shape next year&#8217;s repairs."],
];

// The two lists' lengths share no factor, so stepping through both gives each pair once.
export const BRIEFS: Draft[] = Array.from(
  { length: NOTICES.length * city.villages.length },
  (_, place) => {
    const [title, news] = NOTICES[place % NOTICES.length];
    const village = city.villages[place % city.villages.length];
    return {
      title: title.replace("@", village),
      desk: "Village Desk",
      body: [
        news,
        `The ${village} neighborhood council will take questions at its next meeting, which is open to all.`,
      ],
    };
  },
);
