import { readRestaurants } from "./restaurants";

const VILLAGES = ["Millbrook", "North End"];
const HEADER = "name,village,cuisines,address,lat,lon,website,orderUrl";
const THAI = 'Fable Thai,North End,"Thai, BBQ",2 Elm St,42.5,-71.25,https://example.org/a,';
const CAFE = "Café Figment,Millbrook,Café,1 Oak St,,,,";

const read = (...rows: string[]): ReturnType<typeof readRestaurants> =>
  readRestaurants(rows.join("\n"), VILLAGES);

test("reads a clean file in order of name", () => {
  expect(read(HEADER, THAI, CAFE)).toEqual([
    {
      id: expect.any(String),
      name: "Café Figment",
      village: "Millbrook",
      cuisines: ["Café"],
      address: "1 Oak St",
    },
    {
      id: expect.any(String),
      name: "Fable Thai",
      village: "North End",
      cuisines: ["Thai", "BBQ"],
      address: "2 Elm St",
      lat: 42.5,
      lon: -71.25,
      website: "https://example.org/a",
    },
  ]);
});

test.each([
  ["a byte order mark", [`\ufeff${HEADER}`, THAI, CAFE]],
  ["Windows line ends", [`${HEADER}\r`, `${THAI}\r`, CAFE]],
  ["a title and empty rows", ["Where to eat, 2027", "", HEADER, ",,,,,,,", THAI, "", CAFE, ""]],
  ["rows in another order", [HEADER, CAFE, THAI]],
  [
    "other letter case",
    [HEADER.toUpperCase(), THAI.replace('North End,"Thai, BBQ', 'north END,"THAI, bbq'), CAFE],
  ],
  ["a link with no scheme", [HEADER, THAI.replace("https://", ""), CAFE]],
  [
    "semicolons and decimal commas",
    [
      HEADER.replace(/,/g, ";"),
      "Fable Thai;North End;Thai, BBQ;2 Elm St;42,5;-71,25;https://example.org/a;",
      CAFE.replace(/,/g, ";"),
    ],
  ],
])("gives the same directory with %s", (_, rows) => {
  expect(read(...rows)).toEqual(read(HEADER, THAI, CAFE));
});

// Favourites and links hold these.
test.each([
  ["O’Hara's Bar & Grill", "1 D'Angelo St", "820ywu1r8gfpf"],
  ["P.F. Chow's – Œuf Straße", "2 Main", "w5n6io1ovr1ms"],
  ["Daydream Café", "150 Example Street", "1hljfq1bh4w9a"],
])("%s keeps the id that release 1.0.0 gave it", (name, address, id) => {
  expect(read(HEADER, `${name},Millbrook,,${address},,,,`)[0].id).toBe(id);
});

test("keeps a given id", () => {
  expect(read(`id,${HEADER}`, `cafe,${CAFE}`)[0].id).toBe("cafe");
});

test.each([
  [CAFE.replace("Millbrook", "Atlantis"), /row 3: village "Atlantis"/],
  [`${CAFE}call us`, /row 3: orderUrl "call us"/],
  ["A,Millbrook,Thai,1 Oak St,142,-71,,", /row 3: lat "142"/],
  ["A,Millbrook,Thai,1 Oak St,42,,,", /row 3: lat and lon/],
  [",Millbrook,Thai,1 Oak St,,,,", /row 3: name is empty/],
  [`${CAFE},stray`, /row 3: has more cells/],
  [`"${CAFE}`, /row 3: a quotation mark/],
  [THAI, /row 3: has the same name and address as row 2/],
])("names the row and cause for %s", (row, message) => {
  expect(() => read(HEADER, THAI, row)).toThrow(message);
});

test("names a missing column", () => {
  expect(() => read(HEADER.replace("village", "town"), CAFE)).toThrow("no column named village");
});

test("a sheet needs only the columns that it uses, and a misspelt one is named", () => {
  const read = (text: string) => readRestaurants(text, ["Millbrook"]);
  expect(read("Village,Name,Notes\nMillbrook,Lotus,Cash only")).toMatchObject([
    { name: "Lotus", village: "Millbrook", cuisines: [], address: "" },
  ]);
  expect(() => read("name,village,Cuisine\nLotus,Millbrook,Thai")).toThrow(
    'row 1: rename the column "Cuisine" to cuisines',
  );
  expect(() => read("name,address\nLotus,1 Elm St")).toThrow("no column named village");
});

test("a column is taken for a misspelt lat or lon only when it is one", () => {
  expect(read("name,village,Late night,Long tables", "Lotus,Millbrook,yes,no")).toHaveLength(1);
  expect(() => read("name,village,Latitude", "Lotus,Millbrook,42")).toThrow('"Latitude" to lat');
  expect(() => read("name,village,lat,Long", "Lotus,Millbrook,42,-71")).toThrow('"Long" to lon');
});
