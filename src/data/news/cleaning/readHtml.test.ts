import * as fc from "fast-check";
import { Parser } from "htmlparser2";

import { readHtml } from "./readHtml";

const piece = fc.constantFrom(
  ...[
    "<span",
    "<DIV",
    "<img",
    "</span",
    "</div",
    ">",
    ">",
    ">",
    " ",
    "\n",
    "=",
    '"',
    "'",
    "<",
    "<?",
    "<!",
  ],
  ...[
    " class",
    " HREF=",
    " alt='a>b'",
    ' title="&amp;&copy=1"',
    " id = x/y",
    "word",
    "&lt;",
    "&#8217",
  ],
  ...["<!--", "-->", "<!-->", "<![CDATA[", "<script>a<b></scripts></SCRIPT >", "<br/>"],
);

test("finds the same start tags, attributes and text as htmlparser2", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 25, size: "max" }), async (pieces) => {
      // The ending closes whatever was left open, on which the two may differ.
      const html = `${pieces.join("")}>"'>"'>-->`;
      let ours = "";
      await readHtml(html, {
        open: ({ name }, attributes) => (ours += `{${name} ${JSON.stringify(attributes)}}`),
        text: (text) => (ours += text),
        close: () => undefined,
      });
      let theirs = "";
      let inScript = false;
      new Parser({
        onopentag(name, attributes) {
          inScript = name === "script";
          theirs += `{${name} ${JSON.stringify(attributes)}}`;
        },
        ontext: (text) => (theirs += inScript ? "" : text),
        onclosetag: () => (inScript = false),
      }).end(html);
      expect(ours.toLowerCase()).toBe(theirs.toLowerCase());
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test("keeps the text of a story that is cut off inside a tag", async () => {
  const found: string[] = [];
  await readHtml('<p>One <a href="/tw', {
    open: ({ name }) => found.push(name),
    text: (text) => found.push(text),
    close: () => found.push("end"),
  });
  expect(found).toEqual(["p", "One ", "end"]);
});
