import * as react from "react/jsx-runtime";

import { swapThemed } from "./swapThemed";

export const { Fragment } = react;
export const jsx = swapThemed(react.jsx);
export const jsxs = swapThemed(react.jsxs);
