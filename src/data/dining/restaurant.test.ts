import { destinationOf, filterRestaurants, type Restaurant, spin } from "./restaurant";

const all: Restaurant[] = ["Joe’s Café", "Lotus"].map((name) => ({
  id: name,
  name,
  village: "Millbrook",
  cuisines: ["Diner"],
  address: "1 Elm St",
}));

test("filters combine, and a favourite that left the list is ignored", () => {
  expect(filterRestaurants(all, { query: "joes cafe", cuisine: "Diner" })).toEqual([all[0]]);
  expect(filterRestaurants(all, { query: "", ids: new Set(["Lotus", "gone"]) })).toEqual([all[1]]);
  expect(filterRestaurants(all, { query: "", village: "Millbrook", cuisine: "Thai" })).toEqual([]);
  expect(filterRestaurants(all, { query: "lotus", village: "North End" })).toEqual([]);
});

test("a spin repeats only when there is one match", () => {
  for (const roll of [0, 0.99]) expect(spin(all, all[0], () => roll)).toBe(all[1]);
  expect(spin([all[0]], all[0])).toBe(all[0]);
  expect(spin([], undefined)).toBeUndefined();
});

test("directions use the address when there are no coordinates", () => {
  expect(destinationOf(all[0], "Test City")).toBe("1 Elm St, Millbrook, Test City");
  expect(destinationOf({ ...all[0], address: "1 Elm St, Millbrook" }, "Test City")).toBe(
    "1 Elm St, Millbrook, Test City",
  );
  expect(destinationOf({ ...all[0], lat: 0, lon: 1 }, "Test City")).toBe("0,1");
});

test.each([
  ["millbrook diner", ["Millbrook Diner", "Millbrook Diner Two", "Old Millbrook Diner", "Lotus"]],
  ["pf chow", ["P.F. Chow's"]],
  ["P.F. Chow’s", ["P.F. Chow's"]],
  ["p f chow", ["P.F. Chow's"]],
  ["bar and grill", ["Oak Bar & Grill", "Elm Bar and Grill"]],
  ["bar & grill", ["Oak Bar & Grill", "Elm Bar and Grill"]],
])("a search for %s puts the closest name first", (query, found) => {
  const diners = ["Lotus", "Old Millbrook Diner", "Millbrook Diner Two", "Millbrook Diner"];
  const others = ["P.F. Chow's", "Oak Bar & Grill", "Elm Bar and Grill"];
  const list = [
    ...diners.map((name) => ({ ...all[0], name })),
    ...others.map((name) => ({ ...all[0], name, cuisines: [] })),
  ];
  expect(filterRestaurants(list, { query }).map(({ name }) => name)).toEqual(found);
});

test.each([
  ["chickfila", "Chick-fil-A"],
  ["chick fil a", "Chick-fil-A"],
  ["chickfila millbrook", "Chick-fil-A"],
  ["chick-fil-a", "Chick Fil A"],
  ["fila", "Chick‑fil‑A"],
  ["burgerking", "Burger King"],
  ["pfchows", "P.F. Chow’s"],
  ["brien", "O’Brien’s"],
  ["joe's", "Joes"],
  ["sweet green", "Sweetgreen"],
  ["sweet green", "The Sweetgreen"],
  ["7eleven", "7-Eleven"],
  ["饺子", "东北饺子馆"],
])("%s finds %s, whatever the spaces and punctuation", (query, name) => {
  const list = [all[1], { ...all[0], name }];
  expect(filterRestaurants(list, { query })).toEqual([list[1]]);
});

test.each(["ickfila", "filamillbrook", "s", "chickfila thai"])(
  "%s does not find Chick-fil-A’s: a match starts a word and stays in one field",
  (query) => {
    const list = [{ ...all[0], name: "Chick-fil-A’s", address: "" }];
    expect(filterRestaurants(list, { query })).toEqual([]);
  },
);
