import { expect, test } from "vitest";

import { contactsUsed } from "./contactsUsed";
import { itemsStartingWith } from "../places/searchKey";
import { anEvent } from "../testing/records";

test("the tour's contacts are offered once each, the nearest first, and found by any word of their name", () => {
  const contacts = contactsUsed({ date: "2027-03-05", type: "pickup" }, [
    anEvent({ date: "2027-03-01", contactPhone: "+81 3 0000 0001" }),
    anEvent({ date: "2027-03-02", contactName: "기사 박준호", contactPhone: "+821000000001" }),
    anEvent({ type: "show", contactName: "Stage door", contactPhone: "+82 2 000 0002" }),
    anEvent({ contactName: "기사 박준호", contactPhone: "+82 10-0000-0001" }),
    anEvent(),
  ]);
  const offered = (typed) => itemsStartingWith(contacts, typed, 9).map(({ contactPhone }) => contactPhone);
  expect(offered("")).toEqual(["+82 10-0000-0001", "+82 2 000 0002", "+81 3 0000 0001"]);
  expect(offered("박")).toEqual(["+82 10-0000-0001"]);
});
