import { account } from "./account";
import { changes } from "./changes";
import { common } from "./common";
import { contacts } from "./contacts";
import { crew } from "./crew";
import { daySheet } from "./daySheet";
import { documents } from "./documents";
import { editor } from "./editor";
import { errors } from "./errors";
import { event } from "./event";
import { fields } from "./fields";
import { handoff } from "./handoff";
import { imports } from "./imports";
import { location } from "./location";
import { offers } from "./offers";
import { parties } from "./parties";
import { plans } from "./plans";
import { practice } from "./practice";
import { rollback } from "./rollback";
import { selection } from "./selection";
import { settings } from "./settings";
import { sync } from "./sync";
import { today } from "./today";
import { tours } from "./tours";

export const en = {
  account,
  changes,
  common,
  contacts,
  crew,
  daySheet,
  documents,
  editor,
  errors,
  event,
  fields,
  handoff,
  imports,
  location,
  offers,
  parties,
  plans,
  practice,
  rollback,
  selection,
  settings,
  sync,
  today,
  tours,
};
