import * as yielding from "../time/yieldToUI";
import { readXml } from "./readXml";

async function eventsOf(xml: string) {
  const events: string[] = [];
  const complete = await readXml(xml, xml.indexOf("<"), {
    open: (name, attributes) => events.push([`<${name}`, ...Object.values(attributes)].join(" ")),
    text: (text) => events.push(text),
    close: (name) => events.push(`/${name}`),
  });
  return { events: events.join("|"), complete };
}

test.each([
  ["Warning<A x='1&amp;' x='2'><b/></A>", "<a 1&|<b|/b|/a", true],
  ["<a>&lt;<![CDATA[&lt;]]><!-- <c> --><b>Two</b></a>", "<a|<|&lt;|<b|Two|/b|/a", true],
  ["<a><b><c></x>One</b>", "<a|<b|<c|One|/c|/b", false],
  ["<a><b><![CDATA[Cut </b></a>", "<a|<b", false],
])("reads %s", async (xml, events, complete) => {
  expect(await eventsOf(xml)).toEqual({ events, complete });
});

test("yields as it goes, however short the stretches between CDATA sections", async () => {
  const yieldToUI = jest.spyOn(yielding, "yieldToUI");
  await eventsOf(`<a>${"<b><![CDATA[One]]></b>".repeat(5000)}</a>`);
  expect(yieldToUI.mock.calls.length).toBeGreaterThan(4);
});
