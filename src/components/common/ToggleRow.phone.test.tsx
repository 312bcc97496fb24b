import { fireEvent, render, screen } from "@testing-library/react-native";

import ToggleRow from "./ToggleRow";

test.each([
  [false, [[true]]],
  [true, []],
])("a tap on the words of a switch whose disabled is %s gives %j", (disabled, changes) => {
  const onChange = jest.fn();
  render(<ToggleRow label="Remind Me" value={false} disabled={disabled} onChange={onChange} />);
  fireEvent.press(screen.getByText("Remind Me"));
  expect(onChange.mock.calls).toEqual(changes);
});
