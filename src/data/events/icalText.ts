// Decodes an iCalendar reply to text.
import { type Reply, textOf } from "../network/http";

const [TAB, LINE_FEED, RETURN, SPACE] = [0x09, 0x0a, 0x0d, 0x20];

const continuesCharacter = (byte: number): boolean => byte >= 0x80 && byte < 0xc0;

function withoutFoldsInCharacters(bytes: Uint8Array): Uint8Array {
  const joined = new Uint8Array(bytes.length);
  let length = 0;
  let from = 0;
  function copyUpTo(end: number): void {
    joined.set(bytes.subarray(from, end), length);
    length += end - from;
  }
  for (let at = bytes.indexOf(LINE_FEED); at >= 0; at = bytes.indexOf(LINE_FEED, at + 1)) {
    const isFold = bytes[at + 1] === SPACE || bytes[at + 1] === TAB;
    if (!isFold || !continuesCharacter(bytes[at + 2])) continue;
    copyUpTo(bytes[at - 1] === RETURN ? at - 1 : at);
    from = at + 2;
  }
  copyUpTo(bytes.length);
  return joined.subarray(0, length);
}

/**
 * Some calendars fold a line at its 75th byte, even inside a character such as "’". Decoding then
 * leaves replacement characters, and only such a file pays for being joined and decoded again.
 */
export function icalTextOf(reply: Reply): string {
  const text = textOf(reply);
  if (!text.includes("\ufffd")) return text;
  return textOf({ ...reply, bytes: withoutFoldsInCharacters(reply.bytes) });
}
