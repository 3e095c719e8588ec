jest.mock("expo-crypto", () => ({ getRandomValues: jest.fn((bytes) => bytes.fill(7)) }));

test("on an engine without crypto or plural rules, start-up supplies both", () => {
  delete globalThis.crypto;
  delete Intl.PluralRules;

  jest.requireActual("./startUp");

  expect([...crypto.getRandomValues(new Uint8Array(2))]).toEqual([7, 7]);
  expect(new Intl.PluralRules("en").select(1)).toBe("one");
  expect(new Intl.PluralRules("ko").select(1)).toBe("other");
});
