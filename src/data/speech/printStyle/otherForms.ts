// Routes, "No. 8", "vs." and the abbreviations in the names of firms and offices.
import { isName, precedesName, wordBefore } from "./context";
import { type AbbreviationTable, anyOf, type Rule } from "./rule";

/** After any other word, "Co." may be a county. */
const IS_TRADE = new RegExp(
  `^${anyOf(
    "& and Brewing Coffee Construction Electric Fire Gas Hose Insurance Manufacturing Motor Oil " +
      "Power Publishing Railroad Steel Supply Theater Theatre Trading Trust Water",
  )}$`,
);

export const OTHER_ABBREVIATIONS: AbbreviationTable[] = [
  {
    words: {
      Rt: "Route",
      Rte: "Route",
      Rts: "Routes",
      Rtes: "Routes",
      Apt: "Apartment",
      Rm: "Room",
      Ste: "Suite",
      "Vol.": "Volume",
      "Dist.": "District",
      "Sec.": "Section",
    },
    when: ({ after }) => /^ #?\d/.test(after),
  },
  {
    words: { "No.": "number", "Nos.": "numbers" },
    // As in "He voted No. 8 others did too."
    when: ({ before, after }) =>
      /^ ?\d/.test(after) &&
      !/\b(?:said|says|answered|answer (?:is|was))[,:]? [“"]?$/.test(before) &&
      !/^ \d+ (?:others|of)\b/.test(after),
  },
  {
    words: {
      Assn: "Association",
      Bldg: "Building",
      "Bros.": "Brothers",
      "Corp.": "Corporation",
      Dept: "Department",
      "Inc.": "Incorporated",
      Ltd: "Limited",
      "Univ.": "University",
    },
  },
  { words: { "Co.": "Company" }, when: ({ before }) => IS_TRADE.test(wordBefore(before)) },
];

export const OTHER_FORMS: Rule[] = [
  { needs: ["vs", "Vs", "VS."], form: /\b(?:[Vv]s\b\.?|VS\.)(?= )/g, say: () => "versus" },
  {
    // A court case.
    needs: [" v. "],
    form: /\bv\./g,
    say: (_match, { before, after }) =>
      isName(wordBefore(before)) && precedesName(after) ? "versus" : undefined,
  },
  { needs: ["pprox."], form: /\b([Aa])pprox\.(?= )/g, say: ([, a]) => `${a}pproximately` },
  {
    needs: ["#"],
    form: /#(?=\d+\b)/g,
    say: (_match, { before }) => (/\w$/.test(before) ? undefined : "number "),
  },
];
