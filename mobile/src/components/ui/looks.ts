import { stylesBy } from "./stylesBy";
import { colors, type Tone, tones } from "../../theme";

export const gapsOf = stylesBy((gap: number) => ({ rowGap: gap, columnGap: gap }));
export const squareOf = stylesBy((size: number) => ({ width: size, height: size }));
export const tintOf = stylesBy((tone: Tone) => ({ backgroundColor: colors[tones[tone].tint] }));
