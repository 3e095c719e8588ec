// Hermes has neither `Intl.PluralRules`, which i18next needs, nor `crypto`, which nanoid needs.
import "intl-pluralrules";

import { getRandomValues } from "expo-crypto";

if (!("crypto" in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });
