import { createContext, use } from "react";

import { type Palette, palettes, type Scheme } from "./palettes";

export const SchemeContext = createContext<Scheme>("light");

export const useScheme = (): Scheme => use(SchemeContext);

/** Real colours, for a library that cannot read the variables of `colors`: a drawing, the map, a gradient. */
export const usePalette = (): Palette => palettes[useScheme()];
