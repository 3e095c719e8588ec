import type { SheetSource } from "./sheets";

/** The browser turns a photo upright by its EXIF data. */
export async function openPicture(file: Blob, name: string): Promise<SheetSource> {
  const image = new Image();
  image.alt = name;
  image.draggable = false;
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = reject;
    image.src = URL.createObjectURL(file);
  });
  const ratio = image.naturalWidth / image.naturalHeight;
  return {
    count: 1,
    ratio,
    async draw(_page, pixelWidth) {
      // Smoothing would blur the bars of a small barcode that is shown large.
      image.style.imageRendering = pixelWidth >= 2 * image.naturalWidth ? "pixelated" : "auto";
      return { element: image, ratio };
    },
  };
}
