import { plainLine, plainParagraphs } from "./plainText";

test.each([
  ["Fish &amp;amp; <em>chips</em>&nbsp; &#8211; Friday", "Fish & chips – Friday"],
  ["&lt;em&gt;Ann&amp;#8217;s&lt;/em&gt; day", "Ann’s day"],
  [
    "Why &lt;b&gt; is bold, and 2 < 3 <name withheld>",
    "Why <b> is bold, and 2 < 3 <name withheld>",
  ],
  ["A<!-- <style> -->B<SCRIPT>x<y</script>C<style>p{}</style>D<!-- cut", "ABCD"],
])("%s is plain text", (markup, text) => expect(plainLine(markup)).toBe(text));

test("a description keeps its paragraphs", () => {
  expect(plainParagraphs("<p>One  two</p><p></p>Three<br>Four")).toBe("One two\nThree\nFour");
});
