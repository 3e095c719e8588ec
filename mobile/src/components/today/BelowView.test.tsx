import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { BelowView } from "./BelowView";

const row = (time, waits) => (
  <BelowView waits={waits} style={{}}>
    <Text>{time}</Text>
  </BelowView>
);

it("builds nothing while it waits, and never shows a time that has been changed", () => {
  render(row("07:30", true));
  expect(screen.queryByText("07:30")).toBeNull();
  screen.rerender(row("07:30", false));
  expect(screen.getByText("07:30")).toBeVisible();
  screen.rerender(row("06:45", true));
  expect(screen.getByText("07:30")).not.toBeVisible();
  screen.rerender(row("06:45", false));
  expect(screen.getByText("06:45")).toBeVisible();
});
