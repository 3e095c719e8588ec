import type { Locale } from "@lobbycall/domain/schemas/user";
import * as z from "zod";

import type { Core } from "./core";
import { DEVICE_PREFERENCES, type Preferences, preferencesSchema } from "./preferences";
import type { DeviceStorage } from "../device/deviceTypes";
import { logged } from "../device/errorLog";
import { keepIfEqual } from "../sync/records";
import { folderOf, storedFormat } from "../sync/stored";

type Name = keyof Preferences;
type Holder = Core & { storage: DeviceStorage };

const format = storedFormat("preference", z.unknown());
const folderIn = ({ storage }: Holder) => folderOf(storage, "preferences");
const isOfDevice = (name: Name) => (DEVICE_PREFERENCES as readonly Name[]).includes(name);
const USER_PREFERENCES = preferencesSchema.keyof().options.filter((name) => !isOfDevice(name));

/** Stores each preference under its own key: the user's with their account, the others with the device. */
export function createPreferenceKeeper(core: Core, getAccount: () => Holder | null) {
  const ofDevice = { ...core, storage: core.device.storage };
  /** Set here, and not yet stored. Loading what another tab wrote must not undo these. */
  const unstored = new Set<Partial<Preferences>>();
  /** Whether the language was chosen on the welcome screen, by someone who has yet to sign in. */
  let isVisitorsLocale = false;

  /** Returns the values that were new. */
  function show(values: Partial<Preferences>): [string, unknown][] {
    const { preferences } = core.getState();
    const changed = Object.entries(values).filter(([name, value]) => {
      const known = preferences[name as Name];
      return keepIfEqual(known, value) !== known;
    });
    if (changed.length > 0) core.update({ preferences: { ...preferences, ...Object.fromEntries(changed) } });
    return changed;
  }

  async function load(holder: Holder, names: readonly Name[]): Promise<void> {
    const texts = await folderIn(holder).read([...names]);
    const values = names.map((name, index) => [
      name,
      preferencesSchema.shape[name].parse(format.decode(texts[index])),
    ]);
    if (holder === ofDevice || holder === getAccount())
      show(Object.assign(Object.fromEntries(values), ...unstored));
  }

  /** With a full storage, the choice lasts until the app restarts. */
  function store(holder: Holder, choice: Partial<Preferences>): void {
    const entries = show(choice).map(([name, value]): [string, string] => [name, format.encode(value)]);
    if (entries.length === 0) return;
    unstored.add(choice);
    const stored = holder.inTurn(() => folderIn(holder).write(entries)).then(core.device.tabs.announce);
    void stored.catch(logged("storing a preference")).then(() => unstored.delete(choice));
  }

  return {
    loadDevices: () => core.inTurn(() => load(ofDevice, DEVICE_PREFERENCES)),
    /** Call it in a turn. */
    loadUsers: (account: Holder) => load(account, USER_PREFERENCES),

    set<N extends Name>(name: N, value: Preferences[N]): void {
      const holder = isOfDevice(name) ? ofDevice : getAccount();
      if (holder) store(holder, { [name]: value });
    },

    chooseLocale(locale: Locale): void {
      const { session, browsingSaved } = core.getState();
      isVisitorsLocale = session !== "signedIn" && !browsingSaved;
      store(ofDevice, { locale, unsentLocale: locale });
    },

    /** A user's choice stays on show when they leave, but must not be sent as that of the next. */
    forgetUsersLocale(): void {
      if (!isVisitorsLocale) store(ofDevice, { unsentLocale: null });
    },

    /** The account's language applies, unless another was chosen here that the server has yet to hear of. */
    hearLocale(locale: Locale): void {
      isVisitorsLocale = false;
      const wanted = core.getState().preferences.unsentLocale ?? locale;
      if (wanted === locale) store(ofDevice, { locale, unsentLocale: null });
    },
  };
}
