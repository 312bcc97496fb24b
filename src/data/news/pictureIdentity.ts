// Tells whether two addresses are copies of one picture.

/** Substack's and NPR stations' resizers end with the original's address, percent-encoded. */
const ENCODED_ORIGINAL = /[/=](https?%3A%2F%2F[^&]+)/i;
/** Jetpack's path opens with the original's host. */
const HOST = /^https?:\/\/(?:i\d\.wp\.com\/)?[^/]+/;
/** What each platform adds to a path to name a copy. `substring` is cheaper to look for than `pattern`. */
const COPY_PATTERNS = [
  // WordPress: sizes and edits, one after another.
  {
    substring: "-",
    pattern:
      /-(?:\d{1,5}x\d{1,5}|scaled|rotated|edited(?:-\d\d?)?|e\d{10,13})(?=\.\w+$|-(?:\d+x\d|scaled|rotated|edited|e\d{10}))/g,
  },
  // Ghost.
  { substring: "/size/", pattern: /\/size\/w\d+(?:h\d+)?(?:\/format\/\w+)?(?=\/)/ },
  // Drupal's image styles.
  { substring: "/styles/", pattern: /\/styles\/[^/]+\/public(?=\/)/ },
];
/** Wix, Village Media and WordPress's converters name a copy after the file's own ending. */
const AFTER_ENDING = /\.(jpe?g|png|gif|webp)(?:\/v1\/.*|;.*|\.webp|\.avif)$/i;

export const isPictureFile = (address: string): boolean =>
  /\.(?:jpe?g|png|gif|webp|avif)(?:\?|$)/i.test(address);

/** The same for every size and edited copy of a picture, on whichever host. */
export function pictureKey(address: string): string {
  const encoded = address.includes("%") ? ENCODED_ORIGINAL.exec(address) : null;
  const original = encoded?.[1].replace(/%3A/gi, ":").replace(/%2F/gi, "/");
  const path = (original ?? address)
    .split("?", 1)[0]
    .replace(HOST, "")
    .replace(AFTER_ENDING, ".$1");
  const key = COPY_PATTERNS.reduce(
    (rest, { substring, pattern }) => (rest.includes(substring) ? rest.replace(pattern, "") : rest),
    path,
  );
  // Where a script serves the pictures, only the query tells them apart.
  return isPictureFile(key) ? key.slice(Math.max(key.indexOf("/wp-content/"), 0)) : address;
}

export const isSamePicture = (one: string, other: string): boolean =>
  one === other || pictureKey(one) === pictureKey(other);

/** Whether cleaned HTML shows this picture already, at any size. */
export function showsPicture(html: string, address: string): boolean {
  const tags = html.match(/<img src="[^"]+/g) ?? [];
  return tags.some((tag) =>
    isSamePicture(tag.slice('<img src="'.length).replaceAll("&amp;", "&"), address),
  );
}
