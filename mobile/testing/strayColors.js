/* global afterEach, expect, jest */
// A browser fills in the theme's variables anywhere, and a phone only in the components of src/theme/jsx.
// So every test fails in which one reaches a native view, or a library that reads it as a colour.
const strays = new Set();
let searched = new WeakSet();

const isPlainData = (value) => Array.isArray(value) || (value?.constructor === Object && !value.$$typeof);

function search(value, place) {
  if (typeof value === "string" && value.includes("var(--")) strays.add(`${place}: ${value}`);
  if (!isPlainData(value) || searched.has(value)) return;
  searched.add(value);
  for (const inner of Object.values(value)) search(inner, place);
}

function mockElementMakers(moduleName, makers) {
  const actual = jest.requireActual(moduleName);
  const watch = (maker) => [
    maker,
    (type, props, ...rest) => {
      if (typeof type === "string") search(props, type);
      return actual[maker](type, props, ...rest);
    },
  ];
  return { ...actual, ...Object.fromEntries(makers.map(watch)) };
}

/** A drawing or a gradient turns its colours into numbers by itself, and drops one that it cannot read. */
function mockColorReader(moduleName) {
  const { default: processColor } = jest.requireActual(moduleName);
  function read(color) {
    search(color, "processColor");
    return processColor(color);
  }
  return { __esModule: true, default: read };
}

jest.mock("react", () => mockElementMakers("react", ["createElement"]));
jest.mock("react/jsx-runtime", () => mockElementMakers("react/jsx-runtime", ["jsx", "jsxs"]));
jest.mock("react/jsx-dev-runtime", () => mockElementMakers("react/jsx-dev-runtime", ["jsxDEV"]));
jest.mock("react-native/Libraries/StyleSheet/processColor", () =>
  mockColorReader("react-native/Libraries/StyleSheet/processColor"),
);

function takeStrayColors() {
  const found = [...strays];
  strays.clear();
  searched = new WeakSet();
  return found;
}

afterEach(() => expect(takeStrayColors()).toEqual([]));

module.exports = { takeStrayColors };
