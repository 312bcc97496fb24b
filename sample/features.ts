/** Each part of `body` is a paragraph, unless it is markup already. The first is the excerpt. */
export type Draft = {
  title: string;
  desk: string;
  body: string[];
  /** Shares the byline with `desk`. */
  coAuthor?: string;
  subtitle?: string;
  sponsor?: string;
  correction?: string;
  /** The rest is on the website, so the API gives its opening and a link there. */
  isSummary?: boolean;
};

const quote = (words: string): string =>
  `<blockquote class="wp-block-quote"><p>&#8220;${words}&#8221;</p></blockquote>`;
const list = (...items: string[]): string => `<ul><li>${items.join("</li><li>")}</li></ul>`;

// Headlines are as long as a real newsroom's, which run to about 78 characters.
export const FEATURES: Draft[] = [
  {
    title:
      "Council approves $4.2 million plan to turn an old freight line into a riverside greenway",
    desk: "City Desk",
    coAuthor: "Transport Desk",
    body: [
      "A three-mile path will link Millbrook to Heron Point after the City Council voted 9 to 2 to build on the old freight line.",
      "The vote ends six years of debate over a strip of land that has carried nothing but weeds since the last train ran. A state grant covers two thirds of the cost. The rest comes from the parks fund, so taxes will not rise.",
      quote("My children will be able to ride to school without crossing a single main road."),
      "That parent was one of 43 people who spoke. Most were in favor, though residents of Fable Road asked for fences and lower lights where the path passes their yards. The council agreed to both.",
      "<h2>Where the money goes</h2>",
      '<figure class="wp-block-table"><table><tr><th>Work</th><th>Cost</th></tr><tr><td>Path and drainage</td><td>$2.3 million</td></tr><tr><td>Two footbridges</td><td>$1.4 million</td></tr><tr><td>Trees and lights</td><td>$0.5 million</td></tr></table></figure>',
      "The two councilors who voted no said the plan sets nothing aside for upkeep. The parks department is to answer that before work begins. The first mile should open within a year.",
    ],
  },
  {
    title: "Main library reopens with a rooftop reading garden and twice the room for children",
    desk: "Culture Desk",
    body: [
      "After 14 months behind scaffolding, the library opened its doors to a line that stretched around the block.",
      "The children&#8217;s room has doubled in size, and an elevator reaches every floor for the first time. On the roof, forty chairs sit among birches and raised beds of herbs.",
      "<h2>What is new</h2>",
      list(
        "Six study rooms, free to book",
        "A shelf of things to borrow, from drills to telescopes",
        "Evening hours until 9 p.m. on weekdays",
      ),
      "Builders found a checkout card from 1931 behind a radiator. The book, a guide to keeping bees, is still missing. Staff say the fine has been waived.",
    ],
  },
  {
    title: "Mill Street bridge to close for six weeks of repairs, and drivers face a detour",
    desk: "Transport Desk",
    body: [
      "Drivers face a two-mile detour while crews replace the deck of the 90-year-old bridge. One sidewalk will stay open.",
      "Inspectors found that road salt had eaten into the steel under the northbound lane. The bridge is safe for cars, they said, but would soon have been closed to buses and fire engines.",
      "The city weighed keeping one lane open. That would have taken five months and cost a third more, and shop owners on both banks asked for the shorter closure.",
      "Bus 12 will run by way of Sample Avenue and is free until the work is done.",
    ],
  },
  {
    title: "Otters are back in Heron Pond after 40 years, a class trail camera shows",
    subtitle: "A class project has found what state surveys missed",
    desk: "Environment Desk",
    coAuthor: "Schools Desk",
    body: [
      "A trail camera set up by seventh graders has caught a mother and two pups sliding down the north bank.",
      "The class had hoped for a fox. They played the clip eleven times before sending it to the state wildlife office, which confirmed the sighting that afternoon.",
      "Otters need clean water and plenty of fish, and for decades the pond had neither. Rain gardens now catch the runoff from nearby streets, and the water is clear to a depth of nine feet.",
      quote("You can test water all you like. An otter is the result that people believe."),
      "The best time to look is just after dawn, from the boardwalk. Keep dogs on a leash.",
    ],
  },
  {
    title:
      "High school will start 45 minutes later next year after a trial cut late arrivals by a third",
    desk: "Schools Desk",
    body: [
      "The first bell moves to 8:30 a.m. after a trial in which late arrivals fell by a third.",
      "The School Committee was unanimous. Students in the trial slept 34 minutes more each night, and the nurse saw fewer of them with headaches.",
      "The hard part was sport. Practices will now end after dark for part of the year, so the lower field gets lights. The school library will open at 7:30 for anyone who must be dropped off early.",
    ],
  },
  {
    title:
      "Old foundry to become 86 homes and a covered market, with a third of the apartments kept affordable",
    desk: "City Desk",
    body: [
      "The Planning Board has cleared the way for apartments in the brick works that gave Foundry Square its name.",
      "The chimney and the arched windows stay. The casting floor becomes a covered market, and 29 homes are reserved for households that earn less than the area&#8217;s median.",
      "Neighbors won a smaller garage and a wider sidewalk. Before building starts, the owner must remove two feet of soil from the yard and publish the test results.",
    ],
  },
  {
    title: "The bakery that runs on an honor box turns 50, and its rye is 45 cents again",
    desk: "Partner Studio",
    sponsor: "Fable Bakery",
    body: [
      "There has never been a cash register at Fable Bakery. The owners say the box has come up short only twice.",
      "It began as a necessity: one baker could not mind both the oven and the counter. Customers took a loaf, left their coins and, in lean weeks, left a note.",
      "The notes are kept in a flour tin. Nearly all are marked paid, one of them 22 years later, by mail, with interest.",
      "For the anniversary, rye will sell at its first price of 45 cents until it runs out.",
    ],
  },
  {
    title: "What the new water rates mean for your bill, and who can ask for a discount",
    desk: "City Desk",
    correction: "An earlier version said that the discount starts at 60. It starts at 65.",
    body: [
      "Most households will pay about $4 more a month, and the lightest users will pay less.",
      "The city is replacing its flat rate with three steps. The money goes to the last 600 lead service lines, which should all be gone in three years.",
      list(
        "One person: about $2 less a month",
        "A family of four: about $4 more",
        "A large lawn with sprinklers: about $19 more",
      ),
      "Residents over 65 can ask for a discount at City Hall or at any library branch.",
    ],
  },
  {
    title: "Rowers win the state title by the length of a hand, in a borrowed boat",
    desk: "Sports Desk",
    body: [
      "The girls&#8217; eight came from fourth place in the last 500 meters, in a boat borrowed that morning.",
      "Their own had been cracked by a falling branch. A rival school lent its spare, and then lost to it by six hundredths of a second.",
      "The judges studied the photograph for ten minutes. The winners returned the boat washed, with a cake in the bow seat.",
    ],
    isSummary: true,
  },
  {
    title:
      "A thousand new trees are headed for the hottest streets, starting with the routes to school",
    desk: "Environment Desk",
    body: [
      "Volunteers with thermometers found that summer evenings in Brickyard are nine degrees warmer than on Juniper Hill.",
      "The difference is shade. Their map now decides where the city plants, starting with bus stops and routes to school.",
      "One young tree in four dies of thirst, so each will come with a watering bag and a neighbor who has promised to fill it.",
    ],
  },
  {
    title: "Night buses will run on weekends in a one-year trial sought by hospital workers",
    desk: "Transport Desk",
    body: [
      "Two routes will run every half hour until 2 a.m., at the request of hospital and restaurant workers.",
      "Many now spend their last hour&#8217;s pay on the ride home. The hospital is covering half of the trial&#8217;s cost.",
      "After 10 p.m., drivers will stop anywhere safe along the route. The service stays if it averages 15 riders a trip.",
    ],
  },
  {
    title: "Quarry Village clock strikes again, four minutes late",
    desk: "Culture Desk",
    body: [
      "Retired machinists spent two winters rebuilding the tower clock, and kept its best-known fault.",
      "They cut eleven new gears from drawings found in the library basement. The clock could now keep perfect time, but it had run slow for a century, and the village voted to leave it that way.",
      "Tours climb the 84 steps on the first Saturday of each month. They leave at four minutes past ten.",
    ],
  },
];
