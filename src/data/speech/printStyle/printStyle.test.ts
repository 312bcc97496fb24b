import { sayPrintStyle } from "./printStyle";

/** In braces, a form as written and then as said. Everything else must stay as it is. */
const SENTENCES: Record<string, string[]> = {
  money: [
    "The {$1.2B|1.2 billion dollar} plan costs {$4.2M|4.2 million dollars}, not {$900K|900 thousand dollars} or {$2 bn.|2 billion dollars.}",
    "A {$1|1 dollar} fee earns {$1|1 dollar}, and later {$1 million.|1 million dollars.}",
    "Fares go from {$2.00|2 dollars} to {$2.90|2 dollars and 90 cents}, up {$0.90|90 cents} or {$.01|1 cent} a mile.",
    "A {$1.50|1 dollar and 50 cent} fee and a {5¢|5 cent} tax add {10¢.|10 cents.}",
    "Homes sell for {$400K-$600K|400 thousand to 600 thousand dollars}, flats for {$250,000-$1.2 million.|250,000 dollars to 1.2 million dollars.}",
    "It costs {$2-3 million|2 to 3 million dollars}, or between {$2|2} and {$3 million.|3 million dollars.}",
    "Fines run from {$500|500 dollars} to {$2 million|2 million dollars}, and rose {$10|10 dollars} to {$15.|15 dollars.}",
    "Pay is {$18 – $22/hr|18 to 22 dollars per hour}, or {$500+|500 dollars plus} a week.",
    "A {$10-$15|10 to 15 dollar} cover pays a {$100,000-a-year|100,000 dollar-a-year} wage.",
    "The district’s {$98.4 million|98.4 million dollar} spending plan passed.",
    "The full {$52 million|52 million dollar} proposed budget builds the {$60 million|60 million dollar} high school.",
    "{$4M|4 million dollar} roof leaks on {$10|10 dollar} T-shirts and {$50|50 dollar} gift cards",
    "The {$50,000|50,000 dollars} raised and the {$2 million|2 million dollars} spent will buy books.",
    "She spent {$5,000|5,000 dollars} fixing it, {$6|6 dollars} round trip, {$85,000|85,000 dollars} annually and {$9|9 dollars} Friday.",
    "About {$10,000|10,000 dollars} remain of the {$5|5} million dollars.",
    "It rose {$7 million|7 million dollars} year-over-year.",
    "They paid C$5 with $20s.",
  ],
  dates: [
    "It starts {Jan. 1|January 1st}, 2027, and ends {Feb. 22|February 22nd} or March {13.|13th.}",
    "It runs {Oct. 3-5, Dec. 30–Jan. 2|October 3rd to 5th, December 30th to January 2nd} and June {1 - Aug. 31.|1st to August 31st.}",
    "It opened in {Sept.|September} 2019, on {Nov 11|November 11th}, between May {21-23.|21st and 23rd.}",
    "Shows are {Dec. 5, 12|December 5th, 12th} and {19.|19th.}",
    "On {Dec. 5|December 5th} and 6 people died.",
    "It meets {Thurs., Jan. 14|Thursday, January 14th}, and {Mon.-Fri.|Monday to Friday} in {Jan.|January} and {Feb.|February.}",
    "It is shut {Sat.|Saturday} and {Sun.|Sunday.}",
    "It opens on {Sun.|Sunday.}",
    "It ends in {mid-Jan.|mid-January.}",
    "{Sat. Feb. 6|Saturday February 6th} is the day.",
    "Saturday - May {5|5th} - 7 {p.m.|PM.}",
    "In March 12 people died.",
    "It passed this May {7-2|7 to 2}, and in March {3-5|3 to 5} inches fell.",
    "This May 5-year-olds may enroll.",
    "Students March 30 Miles",
    "I spoke with Jan. 20 others came.",
    "She subscribes to the Sun. March is busy.",
    "The Sun., a weekly, agreed.",
  ],
  times: [
    "Come 9 {a.m.-5 p.m.|AM to 5 PM}, 11 {a.m. –|AM to} noon or {noon-2 p.m.|noon to 2 PM.}",
    "Come {5:30-7:30 p.m.|5:30 to 7:30 PM} Friday, {9am-1pm|9 AM to 1 PM}, or between {11-1 P.M.|11 and 1 PM.}",
    "It runs 7 {p.m. Friday-2 a.m.|PM Friday to 2 AM} Saturday.",
    "It is open {7:00|7} to {9:00 p.m.|9 PM} EST.",
    "Doors open at 6:30 {p.m.|PM.} Tickets are free.",
    "The 7 {p.m.|PM} Mass was full.",
    "In Hall 5 - 7 {p.m.|PM} - 3 bands play.",
    "Tune to 1030 AM.",
    "Gates open at 5 p.m.Parking is free.",
  ],
  "votes, scores and ranges": [
    "The Senate voted {38-2|38 to 2}, and the House {120-35.|120 to 35.}",
    "It failed on a {3-4|3 to 4} vote, and the next vote was {5-5.|5 to 5.}",
    "Trustees voted {6-0-1.|6 to 0 to 1.}",
    "The board hired her, {7-2.|7 to 2.}",
    "The Otters blew past Eastgate {45-10.|45 to 10.}",
    "The Hawks beat the Owls {24-7.|24 to 7.}",
    "It was {2-0|2 to 0} by then.",
    "The Hawks {(10-2, 5-1)|(10 and 2, 5 and 1)} improved to {8-0|8 and 0} and then went {9-2-1.|9, 2 and 1.}",
    "A {10-2|10 and 2} record is good.",
    "Expect {3-5|3 to 5} inches, {60%-70%|60% to 70%} of it between {1,000-1,500|1,000 and 1,500} feet.",
    "The judge gave Lee {5-10|5 to 10} years.",
    "It serves {5-10-year-olds|5 to 10-year-olds}, grades {K-5|K through 5} and {6th-8th.|6th to 8th.}",
    "They were {44-0|44 and 0} in the regular season, at {935-939|935 to 939} Elm Street.",
    "He was going {40-50|40 to 50} miles an hour, and sold {5-10|5 to 10} season tickets.",
    "Lows fell to {20-25|20 to 25}, and the Owls fell to {3-5|3 and 5}.",
    "Kids ({5-12|5 to 12}) pay half.",
    "The Owls ({3-5|3 and 5}) host Eastgate.",
    "It passed the Senate ({38-2|38 to 2}).",
    "She works {9-5.|9 to 5.}",
    "The {2026-27|2026 to 2027} year follows {1998-2004|1998 to 2004} and {1999-00.|1999 to 2000.}",
    "It is open {24-7|24 7} or {24/7|24 7}, a {50-50|50 50} bet to those who lost.",
    "It began on {9-11|9 11}, or {9/11|9 11}, for ages {9-11.|9 to 11.}",
    "Ordinance 24-31 passed {9-0.|9 to 0.}",
    "The 6-2, 215-pound senior and the 6-4 guard won.",
    "She stands 5-11, and the team is 3-5.",
    "He shot 5-8 from the line.",
    "The 7-2 Otters live at 37-11 Main Street.",
    "They rode Engine 14-7 home.",
    "COVID-19, K-12, F-16-2, 2027-01-06, 7-Eleven, 3-for-4 and 5-07 stay.",
    "Ask a 1-800 number about 02459-1234 or 555-1234.",
  ],
  titles: [
    "{Sens.|Senators} Ash and Oak met {Reps.|Representatives} Lee and Cho, {Gen.|General} Day, {Col.|Colonel} Poe, {Maj.|Major} Orr and {Capt.|Captain} Ng.",
    "{Det. Sgt.|Detective Sergeant} Ruiz, {Lt. Col.|Lieutenant Colonel} Wu, {Pvt.|Private} Lo, {Cpl.|Corporal} Yu, {Adm.|Admiral} Fox, {Prof.|Professor} Kay and {Atty. Gen.|Attorney General} Roe met.",
    "{Gov.-elect|Governor-elect} Lee met {ex-Sen.|ex-Senator} de Soto, the {Rt. Rev. Dr.|Right Reverend Doctor} King and {Assoc. Prof.|Associate Professor} Ng.",
    "The {Lt. Gov.|Lieutenant Governor} thanked {Supt|Superintendent} Okafor and {GOV.|Governor} CHO.",
    "{Del.|Delegate} Ann Lee of Dover, {Del.|Delaware}, spoke.",
    "Martin Luther King {Jr.|Junior} Day honors John Lee {Sr.|Senior} and Sr. Mary.",
    "He leaves Carl Lee {Jr.|Junior.} Friends may call.",
    "Lee {Jr.|Junior} Wins Race",
    "Mr. Lee read Rev. 21 to the Maj. Leader and his Rep. about the VA.",
  ],
  parties: [
    "{Sen.|Senator} Marsh, {R-W.Va., Rep.|Republican of West Virginia, Representative} Roe {(D-MA)|(Democrat of Massachusetts)} and {Sen.|Senator} Sy, {I-Vt.|independent of Vermont}, spoke.",
    "“No,” said Ann Field, {D-Fall|Democrat of Fall} River.",
    "{Sen.|Senator} Rachel May, {D-St.|Democrat of Saint} Louis said so.",
    "{Sen.|Senator} Cho, {R-22nd|Republican of the 22nd} District, met {Rep.|Representative} Lee, {R-Lehigh/Bucks/Erie.|Republican of Lehigh, Bucks and Erie.}",
    "It came from {Rep.|Representative} Lee, {D-Mass.|Democrat of Massachusetts.} Voters agreed.",
    "{Gov.|Governor} Roe {(R)|(Republican)} spoke.",
    "Roe (R) stands with Lee.",
    "In Normandy, D-Day, was when Duke, D-I, lost.",
    "In Millbrook, D-Block is shut.",
    "The Mayor said, D-Block is shut.",
  ],
  states: [
    "{Mass.|Massachusetts} lawmakers met {Pa. Gov.|Pennsylvania Governor} Lee and {Calif.|California} Teachers Union.",
    "She is from Tulsa, {Okla.|Oklahoma.} Police agree.",
    "They drove to Washington, D.C., and Charleston, {W. Va.|West Virginia}, today.",
    "It snowed across {Mass.|Massachusetts.}",
    "It snowed in {Pa.|Pennsylvania.}",
    "He moved to {N.J.|New Jersey.}",
    "Write to Erie, {PA 16501|Pennsylvania 1 6 5 0 1} or Ann Lee, MD.",
    "He loved N.C. Wyeth and Noah’s Ark.",
    "They sang in Mass.",
    "On Sunday, Mass. Father Lee spoke.",
    "He wrote from Dover, Del. Ann Lee replied.",
  ],
  streets: [
    "It is at 5 Oak {Ave.|Avenue}, 10 Elm {Blvd.|Boulevard}, 7 Mill {Rd.|Road}, 3 Pine {Ln.|Lane}, 9 Ash {Ct.|Court} and 2 Bay {Ter.|Terrace.}",
    "It is at 200 {S.|South} Broadway, {Apt.|Apartment} 4, or 1600 Park {Ave. NW|Avenue Northwest} in town.",
    "Meet at Main and Elm {Sts.|Streets} or on {W.|West} 42nd {St.|Street.}",
    "He moved to {St.|Saint} Louis from Port {St.|Saint} Lucie, near {St.|Saint} Kilda and {Mt.|Mount} Hope.",
    "The Rosebud {St.|Street} Bridge is by 12 {St.|Saint} Paul {St.|Street.}",
    "The fire was on Rosebud {St.|Street.} Neighbors called.",
    "It is at 12 Church {St. St.|Street. Saint} Paul’s is next door.",
    "It is at 12 Rosebud St. Mary Lee lives there.",
    "Penn St. beat Ohio St. and St. {Rep.|Representative} Lee cheered.",
    "Washington {St.|Street} was closed.",
    "Superintendent {Dr.|Doctor} Lee spoke on Lake {Dr.|Drive} Tuesday.",
    "Surgeon {Dr.|Doctor} Lee agreed.",
    "They met County Health {Dr.|Doctor} Ann Lee there.",
    "He lives at 4 Orchard {Dr.|Drive.} Police came.",
    "They closed Orchard Dr. Neighbors complained.",
    "It was on Orchard Dr. Ann Lee called.",
    "Robert E. Lee {Blvd.|Boulevard} has E. coli.",
    "In 1990 W. Edwards Deming read 5 E. B. White books.",
    "On June {5|5th} E. Jean Lee sang Schubert’s Ave Maria.",
  ],
  "phone numbers": [
    "Call {(617) 555-0142, ext.|6 1 7, 5 5 5, 0 1 4 2, extension} 12, {617.555.0142|6 1 7, 5 5 5, 0 1 4 2} or {1-800-555-HELP.|1, 8 0 0, 5 5 5, HELP.}",
    "Call {1-800-GAMBLER.|1, 8 0 0, GAMBLER.}",
    "Call the clerk at {555-1234|5 5 5, 1 2 3 4}, or text HELP to {898-211.|8 9 8, 2 1 1.}",
    "It is {555-0142.|5 5 5, 0 1 4 2.}",
    "They called {500-1000|500 to 1000} people.",
    "Dial {911|9 1 1}, text {988|9 8 8}, use the {311|3 1 1} app or report potholes to {3-1-1.|3 1 1.}",
    "She told a {911|9 1 1} dispatcher of several {311|3 1 1} calls.",
    "Police traced {911|9 1 1} calls.",
    "He called {911|9 1 1} minutes later.",
    "The center logged 911 calls.",
    "There were 911 calls last year.",
    "They called 911 voters about {$911|911 dollars} and 1,911 systems.",
    "He drove a Porsche 911 past 311 dogs.",
  ],
  measures: [
    "The {5,000-sq.-ft.|5,000 square foot} hall is 30 {ft.|feet} tall and weighs 12 {lbs.|pounds} 4 {oz.|ounces.}",
    "A 25 {mph|miles per hour} limit and a 40 {ft.|foot} pole stand 1 {mi.|mile} away.",
    "It was {95°F|95 degrees Fahrenheit}, with 6 {in.|inches} of rain in a {12-in.|12 inch} pipe.",
    "He is 5 {ft.|feet} 10 {in.|inches.}",
    "They let 5 in.",
    "He is {6'2\"|6 foot 2} and ran 2 {1/2|and a half} hours, or {11½|11 and a half} km.",
    "The 1,200 {Sq. Ft.|square foot} Shop Opens",
  ],
  "other forms": [
    "Take {Rte.|Route} 128, {Hwy.|Highway} 61 or {Rts.|Routes} 9 and 16.",
    "He is {No.|number} 1, and they are {Nos.|numbers} 2 and 3, or {#4.|number 4.}",
    "See Dept.gov, {No.8|number 8}, Form#4 and line v. there.",
    "He said, “No. 5 is enough.”",
    "She voted No. 8 others did too.",
    "It is Roe {v.|versus} Wade, Otters {vs.|versus} Hawks and Lee {vs|versus} Cho, for {approx.|approximately} a week.",
    "Acme {Corp.|Corporation}, Bolt {Inc.|Incorporated}, Hill Brewing {Co.|Company} and Lehigh Co. met the {Dept.|Department} of Health.",
  ],
};

const CHANGE = /\{([^|]*)\|([^}]*)\}/g;

describe.each(Object.entries(SENTENCES))("%s", (_kind, sentences) => {
  test.each(sentences)("%s", (sentence) => {
    expect(sayPrintStyle(sentence.replace(CHANGE, "$1"))).toBe(sentence.replace(CHANGE, "$2"));
  });
});

test.each([
  [
    "Born in Erie, @, in May.",
    "Ala. Ariz. Ark. Calif. Colo. Conn. Del. Fla. Ga. Ill. Ind. Kan. Ky. La. Md. Mass. Mich. Minn. " +
      "Miss. Mo. Mont. Neb. Nev. N.H. N.J. N.M. N.Y. N.C. N.D. Okla. Ore. Pa. R.I. S.C. S.D. Tenn. " +
      "Vt. Va. Wash. W.Va. Wis. Wyo.",
    "Alabama,Arizona,Arkansas,California,Colorado,Connecticut,Delaware,Florida,Georgia,Illinois," +
      "Indiana,Kansas,Kentucky,Louisiana,Maryland,Massachusetts,Michigan,Minnesota,Mississippi," +
      "Missouri,Montana,Nebraska,Nevada,New Hampshire,New Jersey,New Mexico,New York,North Carolina," +
      "North Dakota,Oklahoma,Oregon,Pennsylvania,Rhode Island,South Carolina,South Dakota,Tennessee," +
      "Vermont,Virginia,Washington,West Virginia,Wisconsin,Wyoming",
  ],
  [
    "Due by @ 2027.",
    "Jan. Feb. Mar. Apr. Jun. Jul. Aug. Sept. Oct. Nov. Dec.",
    "January,February,March,April,June,July,August,September,October,November,December",
  ],
  [
    "Open @, at noon.",
    "Mon. Tues. Wed. Thurs. Fri. Sat. Sun.",
    "Monday,Tuesday,Wednesday,Thursday,Friday,Saturday,Sunday",
  ],
])("says every abbreviation in: %s", (sentence, written, said) => {
  expect(written.split(" ").map((word) => sayPrintStyle(sentence.replace("@", word)))).toEqual(
    said.split(",").map((word) => sentence.replace("@", word)),
  );
});

test("takes no word of a story for a property of its tables", () => {
  expect(sayPrintStyle("It is $5/constructor.")).toBe("It is 5 dollars per constructor.");
});
