import type { City } from "@/src/data/city/city";

/** A fictional city whose hosts are reserved names: tests answer for them with a stand-in `fetch`. */
const city: City = {
  name: "Test City",
  fictional: true,
  timeZone: "America/New_York",
  units: "us",
  position: { lat: 42.3374, lon: -71.2087 },
  villages: ["Millbrook", "North End"],
  pronunciations: {},
  newsroom: {
    name: "The Test Courier",
    kind: "wordpress",
    url: "https://city.test/sample/news",
    imageHosts: [],
    removeClasses: [],
    sponsoredCategories: [],
  },
  calendars: [
    {
      name: "City Hall",
      kind: "granicus",
      source: "government",
      url: "https://city.test/sample/government.rss",
    },
    {
      name: "Community",
      kind: "ical",
      source: "community",
      url: "https://city.test/sample/community.ics",
    },
    { name: "Schools", kind: "ical", source: "school", url: "https://city.test/sample/school.ics" },
  ],
  weatherUrl: "https://city.test/sample/forecast",
  serviceRequests: { url: "https://city.test/sample/311" },
  restaurants: [],
};

export default city;
