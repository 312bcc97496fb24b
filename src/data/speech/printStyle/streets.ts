// "40 N. Main St." is "40 North Main Street". "St." is also Saint and State, and "Dr." is Doctor.
import { capitalContinuesSentence, isName, precedesName, wordAfter, wordBefore } from "./context";
import { type AbbreviationTable, anyOf, type Context } from "./rule";
import { stateNamed } from "./states";

/** These mean nothing else. */
const STREET_TYPES = {
  Aves: "Avenues",
  Blvd: "Boulevard",
  Expy: "Expressway",
  Expwy: "Expressway",
  Fwy: "Freeway",
  Hwy: "Highway",
  Pkwy: "Parkway",
  Rd: "Road",
  Rds: "Roads",
  Tpke: "Turnpike",
  Twp: "Township",
};
/** These need a street's name before them. */
const TYPES_AFTER_NAME = {
  "Av.": "Avenue",
  Ave: "Avenue",
  "Cir.": "Circle",
  Ct: "Court",
  Hts: "Heights",
  Ln: "Lane",
  Pl: "Place",
  Plz: "Plaza",
  Sq: "Square",
  "Ter.": "Terrace",
  "Terr.": "Terrace",
  Trl: "Trail",
};

const IS_SAINT = new RegExp(
  `^${anyOf(
    "Agnes Albans Andrews? Anne? Anthony Augustine Barnabas Benedict Bernard Bonaventure Catherine " +
      "Charles Clair Cloud Croix Elizabeth Francis George Helena Helens Ignatius James John Johns Johnsbury " +
      "Joseph Jude Landry Lawrence Louis Lucia Lucie Luke Margaret Mark Martin Marys? Matthew Michael " +
      "Nicholas Nick Olaf Patrick Paul Peter Petersburg Pierre Rose Stephen Tammany Teresa Thomas Vincent",
  )}$|['’]s$`,
);
const IS_COMMON_STREET = new RegExp(
  `^(?:\\d+(?:st|nd|rd|th)|${anyOf(
    "Main Broad High Market Wall Elm Oak Maple Pine Walnut Chestnut " +
      "First Second Third Fourth Fifth Sixth Seventh Eighth Ninth Tenth",
  )})$`,
);
/** As in "Penn St. won". The states themselves count too. */
const IS_UNIVERSITY = new RegExp(
  `^${anyOf("Penn Kent Ball Boise Fresno Wichita Appalachian Carolina Dakota Diego Jose Mexico")}$`,
);
const ABOUT_ROADS = /\b(?:close[ds]?|reopen\w*|traffic|lanes?|sidewalks?|\w*pav\w+|bridge|crash)\b/;
/** As in "Superintendent Dr. Lee". */
const IS_ROLE = new RegExp(
  `^${anyOf(
    "Superintendent Supt\\. Principal President Chancellor Provost Dean Professor Director Officer " +
      "Chief Chair\\w* Commissioner Secretary Coroner Examiner Mayor Member Pastor Rev\\. CEO \\w+ist \\w+ian",
  )}$|['’]s$`,
);

const NAME_WORDS = "(?:(?:[A-Z][\\w’'.-]*|\\d+(?:st|nd|rd|th)) ){1,5}$";
/** The number in "in 2019", "the 2024" or "June 5" is not a house's. */
const HOUSE_NUMBER =
  '(?:^|[(“"—]|[,:;—–] |\\b(?!(?:in|since|until|the|its) )[a-z]+ |\\b(?:At|From) )\\d+(?:-\\d+|[A-Z])? ';
const AFTER_HOUSE_NUMBER = new RegExp(`${HOUSE_NUMBER}$`);
const AFTER_ADDRESS = new RegExp(HOUSE_NUMBER + NAME_WORDS);
const AFTER_ON_NAME = new RegExp(
  `\\b(?:[Oo]n|onto|along|down|off|near|(?:block|corner|intersection) of) ${NAME_WORDS}`,
);

function followsStreetName(before: string): boolean {
  const word = wordBefore(before);
  // One street's name has ended, as in "on Elm St. Dr. Lee saw it."
  if (/^(?:St|Dr|Ave|Rd|Blvd)\.$/.test(word)) return false;
  // "May St." and "A St." are streets, though "May" and "A" are not names elsewhere.
  return (
    isName(word) || IS_COMMON_STREET.test(word) || AFTER_ADDRESS.test(before) || word === "May"
  );
}

/** Nothing follows that could be a saint's or a doctor's name. */
const endsName = (after: string): boolean =>
  !precedesName(after) || capitalContinuesSentence(after);

function isStreet({ before, after }: Context): boolean {
  if (!followsStreetName(before)) return false;
  const name = wordBefore(before);
  const isPlainlyStreet = (): boolean =>
    IS_COMMON_STREET.test(name) || AFTER_ADDRESS.test(before) || AFTER_ON_NAME.test(before);
  if (!endsName(after)) return !IS_SAINT.test(wordAfter(after)) && isPlainlyStreet();
  const mayBeState = !!stateNamed(name) || IS_UNIVERSITY.test(name);
  return !mayBeState || isPlainlyStreet() || ABOUT_ROADS.test(before + after);
}

function isSaint({ before, after }: Context): boolean {
  if (!precedesName(after) || /^ (?:Rep|Sen|Rte?|Route|Hwy|Highway|Police)\b/.test(after))
    return false;
  // A direction, as in "44 N. St. Clair St."
  if (!followsStreetName(before) || /\b[NSEW]\. $/.test(before)) return true;
  return (
    IS_SAINT.test(wordAfter(after)) &&
    !IS_COMMON_STREET.test(wordBefore(before)) &&
    !AFTER_ADDRESS.test(before)
  );
}

const isDrive = ({ before, after }: Context): boolean =>
  followsStreetName(before) &&
  !IS_ROLE.test(wordBefore(before)) &&
  (endsName(after) || AFTER_ADDRESS.test(before));

function isDoctor({ before, after }: Context): boolean {
  if (!precedesName(after)) return false;
  if (!followsStreetName(before) || IS_ROLE.test(wordBefore(before))) return true;
  if (AFTER_ON_NAME.test(before)) return false;
  const isFullName = /^ [A-Z]\S* [A-Z]\S*(?: [a-z]|[,.]|$)/.test(after);
  // In "Surgeon Dr. Lee said", no sentence can have ended at the dot.
  const followsOnlyNames = !/ [a-z]/.test(before) && /^ \S+(?: [a-z]|[,.])/.test(after);
  return isFullName || followsOnlyNames;
}

const STREET_TYPE = anyOf(
  `St Street Dr Drive Way Pike ${Object.entries({ ...STREET_TYPES, ...TYPES_AFTER_NAME })
    .flat()
    .join(" ")
    .replaceAll(".", "")}`,
);
const BEFORE_STREET = new RegExp(
  `^ (?:St\\. )?(?:(?:[A-Z][\\w’'-]+|\\d+(?:st|nd|rd|th)) ){1,3}${STREET_TYPE}\\b`,
);
const AFTER_STREET = new RegExp(`\\b${STREET_TYPE}\\.?,? $`);

/** A letter is an initial in "John N. Adams" and "Robert E. Lee Blvd." */
function isDirection({ before, after }: Context): boolean {
  if (/^ (?:[A-Z][\w’']|\d+(?:st|nd|rd|th))/.test(after)) {
    if (AFTER_HOUSE_NUMBER.test(before)) return true;
    return BEFORE_STREET.test(after) && !isName(wordBefore(before));
  }
  return !precedesName(after) && AFTER_STREET.test(before) && !/\bDr\. $/.test(before);
}

export const STREETS: AbbreviationTable[] = [
  { words: STREET_TYPES, mayEndSentence: true },
  {
    words: TYPES_AFTER_NAME,
    when: ({ before, after }) => followsStreetName(before) && !after.startsWith(" Maria"),
    mayEndSentence: true,
  },
  { words: { "Ave.": "Avenue" } },
  { words: { St: "Street", Sts: "Streets" }, when: isStreet, mayEndSentence: true },
  { words: { St: "Saint", Sts: "Saints" }, when: isSaint },
  { words: { Dr: "Drive" }, when: isDrive, mayEndSentence: true },
  { words: { Dr: "Doctor" }, when: isDoctor },
  {
    words: {
      "N.": "North",
      "S.": "South",
      "E.": "East",
      "W.": "West",
      "N.E.": "Northeast",
      "N.W.": "Northwest",
      "S.E.": "Southeast",
      "S.W.": "Southwest",
      NE: "Northeast",
      NW: "Northwest",
      SE: "Southeast",
      SW: "Southwest",
    },
    when: isDirection,
  },
  {
    words: { Mt: "Mount", Ft: "Fort" },
    when: ({ before, after }) => precedesName(after) && !/\d $/.test(before),
  },
];
