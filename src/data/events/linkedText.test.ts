import { plainParagraphs } from "../text/plainText";
import {
  readLinkedText,
  shortenLinkedText,
  textRuns,
  withAddresses,
  withHostsOnly,
} from "./linkedText";

const read = (markup: string) => readLinkedText(markup, "https://city.test/", plainParagraphs);

/** Each link as [its words](its address). */
const shown = (linked) =>
  textRuns(linked)
    .map(({ text, url }) => (url ? `[${text}](${url})` : text))
    .join("");

test.each([
  [
    'Meet here, or <a href="/z?a=1&amp;b">here</a>.',
    "Meet here, or [here](https://city.test/z?a=1&b).",
  ],
  ["Go <A HREF='/a'> <b>on</b> line </A> now", "Go [on line](https://city.test/a) now"],
  ['<p>One</p><a href="/a"><img src="x"></a><p>Two</p>', "One\nTwo"],
  ['<!-- <a href="/a">a</a> --><a href="/b">b</a>', "[b](https://city.test/b)"],
  ['<a href="javascript:go()">Run</a> <a name="top">up</a>', "Run up"],
  ['<a href="/a">www.other.test</a>', "[www.other.test](https://city.test/a)"],
  ["See https://meet.test/j/1?p=2.", "See [https://meet.test/j/1?p=2](https://meet.test/j/1?p=2)."],
  ["Join<https://meet.test/1>", "Join<[https://meet.test/1](https://meet.test/1)>"],
  ["(www.city.test/parks)", "([www.city.test/parks](https://www.city.test/parks))"],
  ["At example.org, daily", "At [example.org](https://example.org), daily"],
  ["Ask clerk@city.test!", "Ask [clerk@city.test](mailto:clerk@city.test)!"],
  ["7 p.m. at St.Mary’s. Bring agenda.pdf", "7 p.m. at St.Mary’s. Bring agenda.pdf"],
])("%s", (markup, expected) => expect(shown(read(markup))).toBe(expected));

test("shortened text keeps the links that are left, and no address that was cut", () => {
  const linked = read('<a href="/a">First link</a> and more words, then <a href="/b">last</a>');
  expect(shown(shortenLinkedText(linked, 20))).toBe("[First link](https://city.test/a) and more…");
  expect(shown(shortenLinkedText(read("https://meet.test/123456789"), 22))).not.toContain("[");
});

test("links' addresses have no more room than the text", () => {
  const linked = read('<a href="/a">A</a> <a href="/b">B</a>');
  expect(shown(shortenLinkedText(linked, 30))).toBe("[A](https://city.test/a) B");
});

test("another app gets each link's address once", () => {
  const linked = read('<a href="/join">Join</a> or see www.city.test/help');
  expect(withAddresses(linked)).toBe("Join (https://city.test/join) or see www.city.test/help");
});

test("a card shows a written address as its host, and a link's own words as they are", () => {
  const linked = read('<a href="/Hall">Hall</a>, https://meet.test/j/123 or clerk@city.test');
  expect(withHostsOnly(linked)).toBe("Hall, meet.test or clerk@city.test");
});
