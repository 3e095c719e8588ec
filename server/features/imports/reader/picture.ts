import sharp, { type Sharp } from "sharp";

/** Grey pixels, one byte each, row by row. */
export type Picture = { data: Uint8Array; width: number; height: number };

/** About 3000 px on the long side of a camera photo. More costs time and reads no better. */
export const MAX_PIXELS = 6_500_000;
/** Screenshots are enlarged to this, since small print reads badly. */
const MIN_PIXELS = 2_500_000;
const MAX_ENLARGEMENT = 3;

export async function toPicture(image: Sharp): Promise<Picture> {
  const grey = image.flatten({ background: "white" }).greyscale();
  const { data, info } = await grey.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function toImage({ data, width, height }: Picture): Sharp {
  return sharp(data, { raw: { width, height, channels: 1 } });
}

export async function atReadingSize(image: Sharp): Promise<Picture> {
  const { width, height } = await image.metadata();
  const pixels = Math.min(Math.max(width * height, MIN_PIXELS), MAX_PIXELS);
  const scale = Math.min(Math.sqrt(pixels / (width * height)), MAX_ENLARGEMENT);
  const side = Math.round(Math.max(width, height) * scale);
  return toPicture(image.resize(side, side, { fit: "inside" }));
}

export async function turn(picture: Picture, degrees: number): Promise<Picture> {
  return degrees === 0 ? picture : toPicture(toImage(picture).rotate(degrees, { background: "white" }));
}
