// "25 mph" is "25 miles per hour", and "a 10-ft. wall" is "a 10 foot wall".
import { describesNextWord, NUMBER, sentenceGoesOn, stopAfter } from "./context";
import type { Rule, Say } from "./rule";

/** Each is written here without dots, and said for one and for several. */
const UNITS: Record<string, [one: string, several: string]> = {
  "sq ft": ["square foot", "square feet"],
  "Sq Ft": ["square foot", "square feet"],
  "sq mi": ["square mile", "square miles"],
  "sq yd": ["square yard", "square yards"],
  "sq km": ["square kilometer", "square kilometers"],
  "cu ft": ["cubic foot", "cubic feet"],
  "cu yd": ["cubic yard", "cubic yards"],
  "fl oz": ["fluid ounce", "fluid ounces"],
  ft: ["foot", "feet"],
  yd: ["yard", "yards"],
  yds: ["yard", "yards"],
  mi: ["mile", "miles"],
  lb: ["pound", "pounds"],
  lbs: ["pound", "pounds"],
  oz: ["ounce", "ounces"],
  gal: ["gallon", "gallons"],
  qt: ["quart", "quarts"],
  tsp: ["teaspoon", "teaspoons"],
  tbsp: ["tablespoon", "tablespoons"],
  mm: ["millimeter", "millimeters"],
  cm: ["centimeter", "centimeters"],
  km: ["kilometer", "kilometers"],
  mg: ["milligram", "milligrams"],
  kg: ["kilogram", "kilograms"],
  min: ["minute", "minutes"],
  mins: ["minute", "minutes"],
  hr: ["hour", "hours"],
  hrs: ["hour", "hours"],
  yr: ["year", "years"],
  yrs: ["year", "years"],
  kW: ["kilowatt", "kilowatts"],
  kWh: ["kilowatt hour", "kilowatt hours"],
  MW: ["megawatt", "megawatts"],
  "°": ["degree", "degrees"],
  "°F": ["degree Fahrenheit", "degrees Fahrenheit"],
  "°C": ["degree Celsius", "degrees Celsius"],
};

/** These stay plural before a noun, as in "a 25 miles per hour limit". */
const RATES: Record<string, [one: string, several: string]> = {
  mph: ["mile per hour", "miles per hour"],
  MPH: ["mile per hour", "miles per hour"],
  kph: ["kilometer per hour", "kilometers per hour"],
  "km/h": ["kilometer per hour", "kilometers per hour"],
  mpg: ["mile per gallon", "miles per gallon"],
  ppm: ["part per million", "parts per million"],
  ppb: ["part per billion", "parts per billion"],
  ppt: ["part per trillion", "parts per trillion"],
};

const FRACTIONS: Record<string, string> = {
  "1/2": "a half",
  "½": "a half",
  "1/4": "a quarter",
  "¼": "a quarter",
  "3/4": "three quarters",
  "¾": "three quarters",
};

const UNIT = Object.keys({ ...UNITS, ...RATES })
  .sort((a, b) => b.length - a.length)
  .map((unit) => unit.replace(" ", "\\.?[ -]?"))
  .join("|");
const keyOf = (unit: string): string => unit.replace(/^(sq|cu|fl)\W*/i, "$1 ");

const sayMeasure: Say = ([form, figure, link, unit], context) => {
  const rate = RATES[unit];
  const [one, several] = rate ?? UNITS[keyOf(unit)];
  const isSingular = figure === "1" || (!rate && (link === "-" || describesNextWord(context)));
  return `${figure} ${isSingular ? one : several}${stopAfter(form, context.after, true)}`;
};

const sayInches: Say = ([form, figure, link], context) => {
  if (!sentenceGoesOn(context.after) && !/\bf(?:ee|oo)t,? $/.test(context.before)) return undefined;
  const isSingular = figure === "1" || link === "-" || describesNextWord(context);
  return `${figure} ${isSingular ? "inch" : "inches"}${stopAfter(form, context.after, true)}`;
};

export const MEASURES: Rule[] = [
  {
    form: new RegExp(
      `\\b((?:${NUMBER}[-–])?${NUMBER}(?: million)?)([ -]?)(${UNIT})(?![\\w/])\\.?`,
      "g",
    ),
    say: sayMeasure,
  },
  {
    // "in." is also a word that ends a sentence, as in "They let 5 in."
    needs: ["in."],
    form: new RegExp(`\\b(${NUMBER})([ -])in\\.`, "g"),
    say: sayInches,
  },
  {
    // A height, as in 6'2".
    needs: ['"', "”", "″"],
    form: /\b([3-7])['’′] ?(1[01]|\d)["”″]/g,
    say: ([, feet, inches]) => `${feet} foot ${inches}`,
  },
  {
    needs: ["/", "½", "¼", "¾"],
    form: /\b(\d{1,2})(?: (1\/[24]|3\/4)(?![\d/])| ?([½¼¾]))/g,
    say: ([, whole, typed, symbol]) => `${whole} and ${FRACTIONS[typed ?? symbol]}`,
  },
];
