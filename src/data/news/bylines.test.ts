import { joinAuthors } from "./bylines";

test.each([
  ["BY PAT Q. SAMPLE | Contributing writer", "Pat Q. Sample"],
  ["Pat Sample | @pat___", "Pat Sample"],
  ["| Pat Sample (@pat) |", "Pat Sample"],
  ["By: Pat Sample, pat@city.test", "Pat Sample"],
  ["Written by <b>Pat Sample</b> • Sports Editor", "Pat Sample"],
  ["Pat Sample | Lee Example | The Courier", "Pat Sample, Lee Example, The Courier"],
  ["Pat Sample | Lee and staff writers", "Pat Sample, Lee and staff writers"],
  ["PAT SAMPLE AND LEE EXAMPLE Staff writers", "Pat Sample and Lee Example Staff writers"],
  ["PAT O’SAMPLE-MCTEST JR., RENÉ DeTEST III", "Pat O’Sample-McTest Jr., René DeTest III"],
  ["AJ SAMPLE, AP", "AJ Sample, AP"],
  ["WXZZ STAFF", "WXZZ Staff"],
  ["SPECIAL TO THE PEOPLE'S COURIER", "Special to the People's Courier"],
  ["By STAFF", "Staff"],
  ["PAT SAMPLE/The Courier", "Pat Sample/The Courier"],
  ["Pat Sample | Twitter: @pat | Email: pat@city.test", "Pat Sample"],
])("tidies %j", (written, byline) => {
  expect(joinAuthors([written])).toBe(byline);
});

test.each([
  ...["Pat Sample, Staff Writer", "LSU Sports Desk", "Site Staff", "Staff Writer", "Byron Sample"],
  ...["Courier", "WXYZ", "Courier.com", "Channel 4 News", "pat sample", "山田"],
])("keeps %j", (byline) => {
  expect(joinAuthors([byline])).toBe(byline);
});

test.each([
  ...["admin", "Admin", "Site Administrator", "Webmaster", "Super User", "Editor", "By"],
  ...["psample", "pat.sample", "Courier1", "News_Desk", "@pat", "web@city.test (admin)"],
])("%j is no byline", (account) => {
  expect(joinAuthors([account])).toBeUndefined();
});

test("names each true author once", () => {
  expect(joinAuthors(["admin", "PAT SAMPLE", "Pat Sample", "Lee Example"])).toBe(
    "Pat Sample and Lee Example",
  );
});
