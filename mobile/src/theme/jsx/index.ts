import * as react from "react";

import { swapThemed } from "./swapThemed";

/** Babel calls this for an element whose `key` follows a spread. */
export const createElement = swapThemed(react.createElement);
