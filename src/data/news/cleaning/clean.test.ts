import { articleOf, seenAndHeard } from "@/test/fixtures/stories";

import { KNOWN_BLOCKS } from "./knownBlocks";

const clean = async (html: string) => (await articleOf(html)).body.html;

describe("removes", () => {
  test.each([
    "<script>track()</script><STYLE>p{}</STYLE><sCript>track()</sCript>",
    "<form><label>Name</label><input><button>Join</button></form><button>Print</button>",
    `<svg>${'<path d="M0"/>'.repeat(300)}<title>Icon</title></svg>`,
    '<div class="ad-slot">Buy a mattress today.</div>',
    '<div id="div-gpt-ad-17">Buy a mattress today.</div>',
    '<div class="wp-block-post-author-biography">She writes about roads.</div>',
    '<br> <hr><div class="feedflare">Email</div>',
    '<div class="wide house">Ours, by the city file.</div>',
    '<div hidden>Preview text.</div><p style="display: none">More of it.</p>',
    '<div class="story-share"><h3>Share this story</h3><a href="/x">Post</a> | <button>Copy</button></div>',
    '<ul class="related_box"><li><a href="/x">Other</a> <time>May 2</time></li></ul>',
    '<div id="side-promo"><a href="/sale"><img src="/banner.png"></a></div>',
    '<div class="donations"><h2>Help us</h2><p>We rely on readers like you.</p></div>',
    '<div class="newsletter-box"><p>Get our weekly newsletter.</p><form></form></div>',
    '<h3>Related stories</h3><ul><li><a href="/x">Other</a></li></ul>',
    '<p>Related: <a href="/x">Other</a></p>',
    "<p>Advertisement</p>",
    '<a href="https://blog.test/7">∞ Permalink</a>',
    '<p>Please <a href="/donate">support</a> our journalism.</p>',
    '<p><a href="https://pay.test/give">Support the Courier</a> today.</p>',
    '<p>The post <a href="/budget/">Budget</a> appeared first on <a href="/news">Courier</a>.</p>',
    "<p>The post Budget first appeared on Courier.</p>",
    '<p>Artikeln <a href="/budget/">Budget</a> kom först på <a href="/">Courier</a>.</p>',
    '<p><em><a href="http://www.city.test/budget?utm_source=rss">Continue reading</a>.</em></p>',
    '<p>Artikeln <a href="/budget/">&nbsp;Budget</a> kom först på <a href="/">Courier</a>.</p>',
    '<a class="more-link" href="/budget/#more-4">Weiterlesen</a>',
    '<a href="/budget/">Läs vidare →</a>',
    '<img src="https://city.test/a.gif" width="1" height="1"><img src="https://pixel.wp.com/b.gif">',
    '<img src="/spacer.gif"><img src="/avatar/7.png"><img src="https://www.facebook.com/tr?id=1">',
    '<p>We depend on readers like you. <a href="https://pay.test/donate">Give</a> to our newsroom.</p>',
    "<p>[adrotate banner=3]</p>[contact_form id=4] [gallery columns=2] [poll id='3']",
    '[gallery ids="4,5"] [box color=red][/box] [vc_raw_html]JTNDcA==[/vc_raw_html]',
  ])("%s", async (added) => {
    const { body } = await articleOf(`<p>Story.</p>${added}`);
    expect(body).toEqual({ html: "<p>Story.</p>", prose: "Story.", aside: "" });
  });

  test("a block between two runs of text, which stay apart", async () => {
    expect(await clean('One<div class="ad">x</div>two<div class="share"></div>three')).toBe(
      "One<br>two<br>three",
    );
  });

  test("the link that ends a cut summary, in any language", async () => {
    expect(await clean('<p>It passed … <a href="/budget/">Lire la suite</a></p>')).toBe(
      "<p>It passed … </p>",
    );
  });

  test("by a table whose names are in lower case and listed once", () => {
    const names = KNOWN_BLOCKS.flatMap(([, , list]) => list.split(/\s+/));
    expect(names).toEqual([...new Set(names.map((name) => name.toLowerCase()))]);
  });
});

describe("shows and speaks", () => {
  test.each([
    ['<div id="car-share"><h2>Car share.</h2><p>Six cars come in June.</p></div>'],
    ['<div class="storm-related"><ul><li>Oak Lane.</li></ul></div>'],
    ['<div class="donations"><p>Please bring your tins today.</p></div>'],
    ['<div class="donations"><p>Donate coats at the library</p></div>'],
    ["<table><tr><td>Dear neighbors</td></tr><tr><td>See you soon</td></tr></table>"],
    ["<p>Doubles went to the twins (Ann Lee/Bo Lee)</p>"],
    ['<div class="post-content has-ads"><a href="/a">The minutes.</a></div>'],
    ['<h2 class="share"><a href="/a">A fair share.</a></h2>'],
    ['<p>Ask at <a class="share-link btn" href="/a">the desk</a>.</p>'],
    ['<p class="sponsored-promo">The bakery paid for this story.</p>'],
    ['<p class="ad disclosure">The bakery advertises here.</p>'],
    ['<div class="tax-credit">The credit is worth $400.</div>'],
    ['<p>Three errors were found. <a href="/audit.pdf">Read the full report</a>.</p>'],
    ['<p>It ran long. <a href="/other/">Read more</a>.</p>'],
    ['<p>Nobody wanted to <a href="/budget/">read more</a>.</p>'],
    ['<p><a href="/budget/">Read more</a> at the library.</p>'],
    ['<p>Related: <a href="/plan.pdf">the plan.</a></p>'],
    ['<p>Related: <a href="https://state.test/law">the law.</a></p>'],
    ['<p>To support the shelter, please <a href="/donate">give</a>, they told our newsroom.</p>'],
    ['<p>Please <a href="/donate">support local news</a>, the mayor said.</p>'],
    ['<p>The vote is in May. Please <a href="/donate">support our journalism</a>.</p>'],
    ['<p>Support local journalism students <a href="https://school.test/give">today</a>.</p>'],
    ['<div class="related"><p>Please support local news.</p></div>'],
    ['<p>Two <a href="/donate">funds</a> support our newsroom.</p>'],
    [`<div class="newsletter">${"<p>It snowed.</p>".repeat(6)}<p>Join our mailing list.</p></div>`],
    ['<p id="related-papers"><a href="/a">The agenda.</a></p>'],
    ['<p><a href="/budget/">Budget</a> follows <a href="/audit/">Audit</a>.</p>'],
    ['<blockquote>Please <a href="/donate">support local news</a>.</blockquote>'],
    ['<p>Please <a href="/bill">support local news</a> by backing the bill.</p>'],
    ["<p>The post about coyotes appeared first on a parents’ forum.</p>"],
    ["<h3>Related stories.</h3><ul><li>The mill fire of 1911.</li></ul>"],
    ["<ul><li>Advertisement.</li></ul>"],
    ["<p>Photos by the students hang in the hall.</p><p>Video: Council debates the levy.</p>"],
    ["<p>It is the usual split. (Monday/Wednesday)</p><p>Newton North/Newton South</p>"],
    ["<p>It was significant [at p=0.05], the study [where n=30] found.</p>"],
    ['<img src="/a.jpg"><h3>Mill Ward / River Park.</h3>'],
    ['<img src="/a.jpg"><p><b>Mill Ward / River Park</b></p>'],
    ['<img src="/a.jpg"><blockquote>Mill Ward / River Park</blockquote>'],
    ['<img src="/a.jpg"><p>Ward Two / Ward Three</p>'],
    ['<p>Our school relies on readers like you. Please <a href="/donate">give</a> today.</p>'],
    [
      '<p>We hope Courier readers like you will <a href="https://pta.test/give">give</a> today.</p>',
    ],
    ['<div class="donate"><p>We ask readers like you to give to the school today.</p></div>'],
    ['<p>Please <a href="/give">support our journalism program</a> today.</p>'],
    ['<p>Please <a href="https://pta.test/give">support our news</a> at our school.</p>'],
    ['<p>Please <a href="https://pta.test/give">support the Courier Hill School</a> today.</p>'],
    ["<p>He said “[the] plan [sic] is [video] ready” [/joke].</p>"],
    ['<h3><button>Who pays?</button></h3><div role="tabpanel" hidden>The state.</div>'],
    ['<button role="tab">Ward 1.</button><button role="tab">Ward 2.</button>'],
    ["<pre>Tuesday: a bicycle was found.</pre>"],
    [
      "<table><tr><td>The pool opens on Monday.</td><td>The rink shuts on Friday.</td></tr></table>",
    ],
    ['<table role="presentation"><tr><th>Pool.</th><th>Rink.</th></tr></table>'],
    ['<iframe src="/map" width="1" /><p>The detour starts at noon.</p>'],
  ])("%s", async (html) => {
    const words = (text: string) => text.replace(/<[^>]*>|\s/g, "");
    const { shown, heard } = await seenAndHeard(html);
    expect([words(shown), words(heard.join(""))]).toEqual([words(html), words(html)]);
  });

  test("the words in a page builder's codes", async () => {
    const { body } = await articleOf(
      "[et_pb_toggle title=&#8221;Is it free?&#8221;][fusion_dropcap]Y[/fusion_dropcap]es[/et_pb_toggle]" +
        "[av_heading heading=’Ann’s tips’ tag=’h3′][et_pb_text]Come early[/et_pb_text][et_pb_image src=”/a.jpg”]",
    );
    expect(body.prose).toBe("Is it free?\nYes\nAnn’s tips.\nCome early");
    expect(body.html).toContain('<img src="https://city.test/a.jpg"');
  });

  test("paragraphs that only a line break parts, and a bold line as a heading", async () => {
    const { body } = await articleOf(
      "<p><b>The vote</b></p><p>It passed.<br>“Good,” said Dr.<br>Lee.</p><p><b>Come early.</b></p><b>Lee</b><br>was late.",
    );
    expect(body.prose).toBe(
      "The vote\nIt passed.\n“Good,” said Dr. Lee.\nCome early.\nLee was late.",
    );
    expect(body.headings).toEqual([0]);
  });

  test("a stop after headings and list items", async () => {
    const { body } = await articleOf(
      "<h2>Votes</h2><ul><li>Yes<ul><li><p>Ward 1</p></ul><li>Why not?</ul><p>The end",
    );
    expect(body.prose).toBe("Votes.\nYes.\nWard 1.\nWhy not?\nThe end");
  });

  test.each([
    ["They met<br>Mayor Lee at St.<br>Mary’s.", ["They met Mayor Lee at St. Mary’s."]],
    [
      `Pool hours<br>It ${"opens and ".repeat(10)}shuts.`,
      ["Pool hours", `It ${"opens and ".repeat(10)}shuts.`],
    ],
    ["One thought<br><br>Another", ["One thought", "Another"]],
    ["<b>Parking</b><br>It is free.", ["Parking", "It is free."]],
    ["<b>The mayor</b><br>was late.", ["The mayor was late."]],
    ["When: Friday<br>Where: the hall", ["When: Friday", "Where: the hall"]],
    ['<pre class="wp-block-verse">Ice on the\nmillrace</pre>', ["Ice on the millrace"]],
  ])("the line breaks of %s", async (html, heard) => {
    expect((await seenAndHeard(html)).heard).toEqual(heard);
  });
});

describe("shows but does not speak", () => {
  test.each([
    ["<figure><figcaption>The <b>h</b>all</figcaption></figure>", "The hall"],
    ['<div class="photo-credit">Ann Lee</div>', "Ann Lee"],
    [
      "<p>Photo courtesy of the Historical Society.</p>",
      "Photo courtesy of the Historical Society.",
    ],
    ["<p>(Ann Lee/The Courier)</p>", "(Ann Lee/The Courier)"],
    ['<img src="/a.jpg"><p>Ann Lee / The Courier</p>', "Ann Lee / The Courier"],
    ["<table><tr><td><p>Ward one</p></td><td>9</td></tr></table>", "Ward one 9"],
    [
      '<blockquote class="wp-block-pullquote">Every vote counts.</blockquote>',
      "Every vote counts.",
    ],
    ['<p><a class="btn-blue" href="/t">Book</a><a class="btn" href="/m">Map</a></p>', "Book Map"],
    ['<p><a class="donate-link" href="https://pantry.test/">Give</a></p>', "Give"],
    ['<p><a href="/a.pdf">minutes_v2.pdf</a></p>', "minutes_v2.pdf"],
    ["<p>https://video.test/watch?v=1</p>", "https://video.test/watch?v=1"],
    ["<pre><code>list[i j=2]</code></pre>", "list[i j=2]"],
    ['<p><a href="#_ftnref1">[1]</a> City figures.</p>', "City figures."],
  ])("%s", async (html, words) => {
    const { shown, heard } = await seenAndHeard(`<p>Story.</p>${html}`);
    expect(shown).toContain(words);
    expect(heard).toEqual(["Story."]);
  });

  test.each([
    ["At <del>six</del><s>seven</s> eight.", "At eight.", "six seven"],
    ['It cost $4<sup><a href="#n">2</a></sup> a day.', "It cost $4 a day.", "2"],
    ['At <span style="text-decoration: line-through">six</span> eight.', "At eight.", "six"],
    ["The mill at dawn. Photo by Ann Lee", "The mill at dawn.", "Photo by Ann Lee"],
    ['<img src="/a.jpg">The mill (Ann Lee/Courier)', "The mill", "(Ann Lee/Courier)"],
    ["The mill at dawn. (AP Photo/Ann Lee)", "The mill at dawn.", "(AP Photo/Ann Lee)"],
  ])("a part of %s, which is still searched", async (html, prose, aside) => {
    expect((await articleOf(html)).body).toMatchObject({ prose, aside });
  });
});

describe("the reader's HTML", () => {
  test.each([
    "<h2>Votes</h2><ul><li>Yes</li></ul><hr><blockquote><p>No.<br>Never.</p></blockquote>",
    "<p>Type &lt;b&gt; for <b>bold</b> <i>words</i>.</p>",
    '<ol type="a" start="3" reversed><li value="7">One</li></ol>',
    '<pre class="verse">Ice\n  <i>and</i>\n\n<i>snow</i></pre>',
    '<p id="r">See <a href="#n%C3%B6te">this</a>.</p><p id="nöte"><a href="#r">Back</a></p>',
  ])("keeps %s", async (html) => expect(await clean(html)).toBe(html));

  test.each([
    ['<A STYLE="color:red" onclick="x()" HREF="/a">A</A>', '<a href="https://city.test/a">A</a>'],
    ['<a href="javascript:x()">A</a> <a href="#">B</a>', "A B"],
    ['<a href="https://a.test/&#10;URL:x">A</a> <a href="/b\r\nc">B</a>', "A B"],
    ['<ol style="list-style-type:upper-roman"><li>A', '<ol type="I"><li>A</li></ol>'],
    ['<ol type="x" start="&quot;"><li>A', "<ol><li>A</li></ol>"],
    ['<p>One <a href="/tw', "<p>One </p>"],
    ["<p><font>A<p><font>B</p>C</p>D", "<p>A</p><p>B</p>C<br>D"],
    ["<p><br>&nbsp;</p><h1>A<b> </b>B<br></h1>", "<h2>A B</h2>"],
    [
      "<table><tr><td></td><td colspan=2>9</table>",
      '<div class="scroll"><table><tr><td></td><td colspan="2">9</td></tr></table></div>',
    ],
    [
      "<table><tr><td></td><td colspan=2><h2>News</h2></table>",
      "<div><div><div><h2>News</h2></div></div></div>",
    ],
    [
      '<a href="/budget/#end">Skip</a> it<a name="end"></a>',
      '<a href="#end">Skip</a> it<span id="end"></span>',
    ],
    [
      '<p id="x"><a href="#comments">Reply</a></p>',
      '<p><a href="https://city.test/budget/#comments">Reply</a></p>',
    ],
    [
      '<video><source src="/a.mp4"><source src="/a.webm">No player</video>',
      '<a href="https://city.test/a.mp4" class="unspoken">Open: city.test</a>',
    ],
    [
      '<img src="https://other.test/a.jpg" alt="Hall">',
      '<a href="https://other.test/a.jpg" class="unspoken">Picture: Hall</a>',
    ],
    [
      '<img src="https://other.test/a.jpg">It passed.',
      '<a href="https://other.test/a.jpg" class="unspoken">Picture: other.test</a> <br>It passed.',
    ],
    ['<iframe class="wp-embedded-content" src="/a/embed"></iframe>A', "A"],
    ['<img src="/a.jpg">Advertisement', '<img src="https://city.test/a.jpg" alt="">Advertisement'],
    ["https://video.test/1", '<a href="https://video.test/1">https://video.test/1</a>'],
    [
      'See <img src="data:," data-src="/a.jpg" alt="Hall"><noscript><img src="/a.jpg"></noscript>',
      'See <img src="https://city.test/a.jpg" alt="Hall">',
    ],
    [
      '<div class="promo"><img src="/a.jpg"></div>',
      '<div><img src="https://city.test/a.jpg" alt=""></div>',
    ],
  ])("writes %s", async (html, written) => expect(await clean(html)).toBe(written));

  test("resolves addresses against the entry's own base", async () => {
    const { body } = await articleOf('<a href="a">A</a>', { baseUrl: "https://cdn.test/x/" });
    expect(body.html).toBe('<a href="https://cdn.test/x/a">A</a>');
  });
});

test("of the addresses with no host, keeps only e-mail and telephone links", async () => {
  const kept = '<a href="mailto:desk@city.test">Write</a> or <a href="tel:+1-555-0100">call</a>';
  expect(await clean(`${kept} <a href="javascript:join">now</a>`)).toBe(`${kept} now`);
});

test("decodes common and rare entities alike, once", async () => {
  const { body } = await articleOf(
    "<p>A&#8217;s &amp;lt; caf&eacute; &copy 5 & 6; &nbsp;x&amp</p><p>R&amp;D",
  );
  expect(body.prose).toBe("A’s &lt; café © 5 & 6; x&\nR&D");
  expect(await clean('<a href="https://a.test/?a=1&amp;b=&quot;">A</a>')).toBe(
    '<a href="https://a.test/?a=1&amp;b=&quot;">A</a>',
  );
});
