import { withoutDateline } from "./datelines";

test.each([
  ["ERIE, Pa. — It rained.", "It rained."],
  ["BATON ROUGE - It rained.", "It rained."],
  ["NEW ORLEANS (press release) – It rained.", "It rained."],
  ["FEMA — It pays for floods.", "FEMA — It pays for floods."],
  ["CORRECTION — It snowed.", "CORRECTION — It snowed."],
])("gives an excerpt's opening: %s", (line, rest) => expect(withoutDateline(line)).toBe(rest));
