import { render, screen } from "@testing-library/react-native";
import { LinearGradient } from "expo-linear-gradient";
import { createElement } from "react";
import { FlatList, Pressable, Switch, TextInput, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { colors, shadows } from ".";
import { palettes } from "./palettes";
import { SchemeContext } from "./scheme";
import { takeStrayColors } from "../../testing/strayColors";
import { Appear } from "../device/Appear";
import { Swipe } from "../device/Swipe";

const card = { backgroundColor: colors.card };

test.each(["light", "dark"])("a phone's views get the %s colours, however a style is written", (scheme) => {
  render(
    <SchemeContext value={scheme}>
      <Swipe style={card} onSwipe={() => {}}>
        <View testID="card" style={[false, [card, { boxShadow: shadows.hero }]]} />
        <View {...{ testID: "card", style: card }} key="after a spread" />
        <Pressable testID="card" style={({ pressed }) => [!pressed && card]} />
        <Appear testID="card" from="below" style={card} />
        <TextInput placeholder="Gate" placeholderTextColor={colors.mutedText} />
      </Swipe>
    </SchemeContext>,
  );
  const palette = palettes[scheme];
  const cards = screen.getAllByTestId("card");
  expect(cards).toHaveLength(4);
  for (const view of [screen.root, ...cards]) expect(view).toHaveStyle({ backgroundColor: palette.card });
  expect(cards[0]).toHaveStyle({ boxShadow: `0 6px 20px ${palette.heroShadow}` });
  expect(screen.getByPlaceholderText("Gate")).toHaveProp("placeholderTextColor", palette.mutedText);
});

test.each([
  ["a view made without JSX", () => createElement(View, { style: card })],
  ["a list's content", () => <FlatList data={[]} contentContainerStyle={[card]} />],
  ["a switch", () => <Switch thumbColor={colors.card} />],
  ["a gradient", () => <LinearGradient colors={[colors.card, "white"]} />],
  [
    "a drawing",
    () => (
      <Svg>
        <Circle r={1} fill={colors.card} />
      </Svg>
    ),
  ],
])("a variable that reaches %s, where a phone would lose it, fails the test that draws it", (_, Drawn) => {
  render(<Drawn />);
  expect(takeStrayColors().join()).toContain("var(--card)");
});
