import { type Picture, toImage, toPicture, turn } from "./picture";

/** Grey values below these count as print, and as part of a ruled line, which is often paler. */
const INK = 140;
const FAINT_INK = 215;
/** Differences from the paper up to this share are grain. */
const GRAIN = 0.1;
/** Print with this much contrast, out of 255, is made as black as any other. */
const PALEST_PRINT = 90;
/** In pixels: about half a letter. */
const TILE = 10;
const MAX_TILT_DEGREES = 12;

/** The shade of the paper under each pixel: a median wide enough to see past the letters. */
async function paperOf(picture: Picture): Promise<Uint8Array> {
  const { width, height } = picture;
  const small = await toPicture(
    toImage(picture).resize(Math.ceil(width / 6), Math.ceil(height / 6), { kernel: "nearest", fit: "fill" }),
  );
  const smooth = await toPicture(toImage(small).median(Math.min(15, small.width, small.height)));
  return (await toPicture(toImage(smooth).resize(width, height, { fit: "fill" }))).data;
}

/** The strongest contrast in each pixel's own tile, and in the four around it. */
async function strongestNear(contrast: Picture): Promise<Uint8Array> {
  const [width, height] = [Math.ceil(contrast.width / TILE), Math.ceil(contrast.height / TILE)];
  const tiles = new Uint8Array(width * height);
  contrast.data.forEach((value, index) => {
    const tile =
      Math.floor(index / contrast.width / TILE) * width + Math.floor((index % contrast.width) / TILE);
    if (value > (tiles[tile] ?? 0)) tiles[tile] = value;
  });
  const data = tiles.map((_, tile) =>
    Math.max(...[0, -1, 1, -width, width].map((step) => tiles[tile + step] ?? 0)),
  );
  return (
    await toPicture(toImage({ data, width, height }).resize(contrast.width, contrast.height, { fit: "fill" }))
  ).data;
}

/** Dark on white, whether the print lay in shadow, on a coloured band or on a dark page. */
async function liftInk(picture: Picture): Promise<Picture> {
  const paper = await paperOf(picture);
  const data = picture.data.map((shade, index) => {
    const ground = paper[index] ?? 255;
    const contrast = Math.abs(shade - ground) / Math.max(shade, ground, 96);
    return 255 * (1 - Math.min(1, Math.max(0, contrast - GRAIN) * 1.5));
  });
  return { ...picture, data };
}

/** Beside black print, the recogniser takes red on yellow for blank paper. */
async function blacken(ink: Picture): Promise<Picture> {
  const contrast = ink.data.map((shade) => 255 - shade);
  const strongest = await strongestNear({ ...ink, data: contrast });
  const data = contrast.map(
    (value, index) => 255 * (1 - Math.min(1, value / Math.max(strongest[index] ?? 0, PALEST_PRINT))),
  );
  return { ...ink, data };
}

/** The angle at which the ink gathers into the sharpest rows. */
function tiltOf({ data, width, height }: Picture): number {
  const ink: number[] = [];
  for (let index = 0; index < data.length; index += 7) if ((data[index] ?? 255) < INK) ink.push(index);
  const sharpness = (degrees: number) => {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const rows = new Float64Array(height + 2 * width);
    for (const index of ink) {
      const row = (Math.floor(index / width) - (index % width) * slope + width) >> 1;
      rows[row] = (rows[row] ?? 0) + 1;
    }
    return rows.reduce((sum, count) => sum + count * count, 0);
  };
  let best = { degrees: 0, sharpness: sharpness(0) };
  for (let degrees = -MAX_TILT_DEGREES; degrees <= MAX_TILT_DEGREES; degrees += 0.125) {
    const candidate = { degrees, sharpness: sharpness(degrees) };
    if (candidate.sharpness > best.sharpness) best = candidate;
  }
  return best.degrees;
}

/** The recogniser skips text inside a grid, so every stroke longer than a letter is erased. */
function eraseRules(picture: Picture): Picture {
  const { width, height } = picture;
  const data = Uint8Array.from(picture.data);
  const longest = Math.sqrt(width * height) / 22;
  const sweep = (start: number, step: number, count: number, sideways: number) => {
    let run = 0;
    for (let at = 0; at <= count; at++) {
      if (at < count && (picture.data[start + at * step] ?? 255) < FAINT_INK) {
        run++;
        continue;
      }
      for (let back = run > longest ? run : 0; back > 0; back--) {
        for (let side = -2; side <= 2; side++) data[start + (at - back) * step + side * sideways] = 255;
      }
      run = 0;
    }
  };
  for (let y = 0; y < height; y++) sweep(y * width, 1, width, width);
  for (let x = 0; x < width; x++) sweep(x, width, height, 1);
  return { ...picture, data };
}

/** A page made level, as it is and cleaned. Cleaning rescues tables and photos, but harms large titles. */
export async function straighten(picture: Picture): Promise<{ plain: Picture; cleaned: Picture }> {
  const ink = await liftInk(picture);
  // Once blackened, the paper's edges would count as lines of print.
  const tilt = tiltOf(ink);
  return { plain: await turn(picture, -tilt), cleaned: eraseRules(await turn(await blacken(ink), -tilt)) };
}

export const isBlank = ({ data }: Picture): boolean => !data.some((shade) => shade < INK);
