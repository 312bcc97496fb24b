import { parseFeedDate } from "./feedDates";

const zone = "America/New_York";

test.each([
  "Tue, 05 Jan 2027 19:00:00 GMT",
  "Tue, 05 Jan 2027 19:00 Z",
  "5 Jan 27 14:00:00 EST",
  "06 Jan 2027 00:30:00 +0530",
  "Tue, 5 Jan 2027 2:00:00 PM",
  "Tue, 05 Jan 2027 10:00:00 AKST",
  "2027-01-05T11:00:00.000-08:00",
  "2027-01-05 14:00",
  "2027/01/05 2:00 PM",
  // AP's.
  "Jan. 5, 2027 2:00 p.m.",
  "Tuesday, Jan. 5, 2027, at 2 p.m.",
  "January 5th, 2027 | 1:00 P.M. CT",
  "Jan. 5, 2027, noon MST",
  "2 p.m. Tuesday, Jan. 5, 2027",
  "11:00 a.m. PT Jan. 5, 2027",
  // Drupal's.
  "Tue, 01/05/2027 - 14:00",
  "1/5/27 - 2:00pm",
  "Tuesday, January 5, 2027 - 14:00",
  // Unix's.
  "Tue Jan  5 13:00:00 CST 2027",
  "Tue Jan 5 14:00:00 2027",
  "Tue Jan 05 19:00:00 +0000 2027",
  "Tue Jan 05 2027 13:00:00 GMT-0600 (Central Standard Time)",
  "1799175600",
  "1799175600000",
])("reads %s", (text) => {
  expect(parseFeedDate(text, zone)).toBe(Date.parse("2027-01-05T19:00:00Z"));
});

test.each([
  ["Sept. 5, 2027 12:15 a.m. CT", "2027-09-05T05:15:00Z"],
  ["March 5, 2027", "2027-03-05T05:00:00Z"],
  ["1 Jan 1990 00:00 GMT", "1990-01-01T00:00:00Z"],
])("reads %s", (text, time) => {
  expect(parseFeedDate(text, zone)).toBe(Date.parse(time));
});

test.each([
  ...["", "soon", "31 Feb 2027", "2027-13-01", "25/01/2027", "0", "20270105"],
  ...["Thu, 01 Jan 1970 00:00:00 +0000", "Wed, 30 Nov -0001 00:00:00 +0000", "31 Dec 89"],
  "Wed, 31 Dec 69 19:00:00 -0500",
  ...["0000-00-00T00:00:00", "0001-01-01T00:00:00Z", "0099-01-01", "-0001-11-30T00:00:00"],
])("finds no date in %j", (text) => {
  expect(parseFeedDate(text, zone)).toBeUndefined();
});
