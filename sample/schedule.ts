// What happens each week. Tying events to weekdays keeps an event's id and date from day to day.

/** `weekday` 0 is Sunday. `hours` are the start and end on the city's clock; none means all day. */
export type WeeklyEvent = {
  weekday: number;
  title: string;
  hours?: [number, number];
  place?: string;
  about: string;
};

// prettier-ignore
export const MEETINGS: WeeklyEvent[] = [
  { weekday: 1, title: "City Council", hours: [19, 21], about: "Public comment comes first, then the greenway contract." },
  { weekday: 2, title: "Planning Board", hours: [18.5, 20], about: "A hearing on parking at the old foundry." },
  { weekday: 3, title: "School Committee", hours: [19, 21], about: "Bus routes for the later start time." },
  { weekday: 4, title: "Parks & Recreation Commission", hours: [18, 19.5], about: "Where the next street trees will go." },
];

// prettier-ignore
export const COMMUNITY: WeeklyEvent[] = [
  { weekday: 0, title: "Otter Walk", hours: [9, 10.5], place: "Heron Pond boardwalk", about: "An easy mile with a naturalist. Binoculars are lent." },
  { weekday: 0, title: "Chamber Music by Candlelight", hours: [19, 21], place: "Millbrook Meeting House", about: "Three string quartets. Pay what you like." },
  { weekday: 1, title: "Chess for All Ages", hours: [18, 20], place: "Main Library", about: "Boards and patient teachers are provided." },
  { weekday: 2, title: "Community Chorus", hours: [19, 21], place: "Lantern Corner Hall", about: "No audition, and no need to read music." },
  { weekday: 3, title: "Toddler Story Time", hours: [10.5, 11.25], place: "Main Library", about: "Songs and picture books for children under four." },
  { weekday: 3, title: "Repair Café", hours: [17.5, 20], place: "Foundry Square Market", about: "Bring a lamp, a toaster or a torn coat." },
  { weekday: 4, title: "Open Studios", hours: [17, 21], place: "Brickyard Arts Center", about: "Twenty potters, painters and printers at work." },
  { weekday: 5, title: "Family Film Night", hours: [18.5, 20.5], place: "Southgate Community Center", about: "Free, with captions and popcorn." },
  { weekday: 6, title: "Farmers’ Market", hours: [9, 13], place: "Willow Green", about: "Thirty stalls, rain or shine." },
  { weekday: 6, title: "Contra Dance", hours: [19.5, 22], place: "Quarry Village Grange", about: "A live band. The first half hour is a lesson." },
];

// prettier-ignore
export const SCHOOL: WeeklyEvent[] = [
  { weekday: 2, title: "Varsity Basketball", hours: [16, 17.5], place: "High School gym", about: "A home game. Students get in free." },
  { weekday: 4, title: "Family Science Night", hours: [18, 19.5], place: "North End Elementary", about: "Experiments run by the fifth grade." },
  { weekday: 5, title: "School Book Swap", place: "All elementary schools", about: "Bring a book and take another home." },
];
