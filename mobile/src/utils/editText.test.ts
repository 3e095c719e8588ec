import { aCopy } from "@lobbycall/domain/testing/records";
import { expect, it } from "vitest";

import { createTranslator } from "../i18n";
import { entered, fieldLines } from "./editText";
import { createFormat } from "./format";

it("what someone entered leaves out their blanks, and the flags that those cause", () => {
  const values = { title: "Van", address: null, notes: "Early", unconfirmedFields: ["address", "notes"] };
  expect(entered(values)).toEqual({ title: "Van", notes: "Early", unconfirmedFields: ["notes"] });
});

it("a leg's country is told by its name", () => {
  const { t } = createTranslator("ko");
  const wording = { t, format: createFormat(t, "ko"), copy: aCopy() };
  expect(fieldLines(wording, { countryCode: "JP" }, "leg")).toMatchObject([{ text: "일본" }]);
});
