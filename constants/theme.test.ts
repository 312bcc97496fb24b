import { palettes } from "./theme";

const brightness = (color: string) =>
  [1, 3, 5].reduce((sum, at) => sum + parseInt(color.slice(at, at + 2), 16), 0) / 3;

test.each(["light", "dark"] as const)(
  "in %s, the chosen segment stands out of its track",
  (scheme) => {
    const { selected, track } = palettes[scheme];
    expect(brightness(selected) - brightness(track)).toBeGreaterThan(20);
  },
);
