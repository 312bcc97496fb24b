// "Lt. Gov. Park" is "Lieutenant Governor Park". Every voice knows "Mr." and "Mrs.", and "Dr." is in streets.ts.
import { followsNameAndComma, isName, precedesName, wordBefore } from "./context";
import type { AbbreviationTable } from "./rule";

export const TITLES: AbbreviationTable[] = [
  {
    words: {
      Asst: "Assistant",
      Atty: "Attorney",
      Capt: "Captain",
      Cdr: "Commander",
      Cmdr: "Commander",
      Cpl: "Corporal",
      Drs: "Doctors",
      "Govs.": "Governors",
      "Lieut.": "Lieutenant",
      Lt: "Lieutenant",
      Msgr: "Monsignor",
      Ofc: "Officer",
      Pfc: "Private First Class",
      "Prof.": "Professor",
      "Profs.": "Professors",
      Sgt: "Sergeant",
      Sgts: "Sergeants",
      Spc: "Specialist",
      Supt: "Superintendent",
      Tpr: "Trooper",
    },
  },
  {
    // Away from a name these mean other things: "Gov. shutdown", "Rev. 21", "Maj. Leader".
    words: {
      "Adm.": "Admiral",
      "Ald.": "Alderman",
      "Amb.": "Ambassador",
      "Brig.": "Brigadier",
      "Col.": "Colonel",
      "Dep.": "Deputy",
      "Det.": "Detective",
      "Dir.": "Director",
      "Dist.": "District",
      "Ens.": "Ensign",
      "Exec.": "Executive",
      "Fr.": "Father",
      "Gen.": "General",
      "Gov.": "Governor",
      "Hon.": "Honorable",
      "Insp.": "Inspector",
      "Maj.": "Major",
      "Pres.": "President",
      "Pvt.": "Private",
      "Rep.": "Representative",
      "Reps.": "Representatives",
      "Rev.": "Reverend",
      "Revs.": "Reverends",
      "Sec.": "Secretary",
      "Sen.": "Senator",
      "Sens.": "Senators",
      "Treas.": "Treasurer",
    },
    when: ({ before, after }) =>
      /^(?:Lt\.?|Atty\.?|Attorney|Sgt\.?)$/.test(wordBefore(before)) ||
      after.startsWith("-elect") ||
      (precedesName(after) && !/^ (?:Party|Leader|Whip|Shutdown|[IVXZ]+(?![\w.]))\b/.test(after)),
  },
  {
    // After a town's name it may be Delaware.
    words: { "Del.": "Delegate" },
    when: ({ before, after }) => precedesName(after) && !followsNameAndComma(before),
  },
  { words: { "Rt.": "Right" }, when: ({ after }) => /^ (?:Rev|Hon)\b/.test(after) },
  {
    words: { "Assoc.": "Associate" },
    when: ({ after }) => /^ (?:Prof|Dean|Dir|Justice)/.test(after),
  },
];

const endsInName = (before: string): boolean =>
  isName(wordBefore(before)) || followsNameAndComma(before);

export const NAME_SUFFIXES: AbbreviationTable[] = [
  { words: { Jr: "Junior" }, when: ({ before }) => endsInName(before), mayEndSentence: true },
  { words: { Jr: "Junior" } },
  {
    // Before a name it may be "Sister".
    words: { Sr: "Senior" },
    when: ({ before, after }) => endsInName(before) && !precedesName(after),
  },
];
