import { expect, it } from "vitest";

import { entered } from "./editText";

it("what someone entered leaves out their blanks, and the flags that those cause", () => {
  const values = { title: "Van", address: null, notes: "Early", unconfirmedFields: ["address", "notes"] };
  expect(entered(values)).toEqual({ title: "Van", notes: "Early", unconfirmedFields: ["notes"] });
});
