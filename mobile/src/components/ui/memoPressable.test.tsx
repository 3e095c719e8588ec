import { render } from "@testing-library/react-native";

import { memoPressable } from "./memoPressable";

it("draws a control again for a new label but not for a new handler, and a press calls the newest", () => {
  const draw = jest.fn(() => null);
  const Control = memoPressable((props) => draw(props));
  const { rerender } = render(<Control label="Save" onPress={() => "first"} />);
  rerender(<Control label="Save" onPress={() => "second"} />);
  expect(draw).toHaveBeenCalledTimes(1);
  expect(draw.mock.lastCall[0].onPress()).toBe("second");

  rerender(<Control label="Saved" />);
  expect(draw).toHaveBeenLastCalledWith({ label: "Saved", onPress: undefined });
});
