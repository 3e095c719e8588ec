import * as react from "react/jsx-dev-runtime";

import { swapThemed } from "./swapThemed";

export const { Fragment } = react;
export const jsxDEV = swapThemed(react.jsxDEV);
