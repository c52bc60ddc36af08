/** Resolves when `image` has loaded or failed. */
export function waitForImage(image: HTMLImageElement): Promise<unknown> {
  if (image.complete)
    return Promise.resolve();
  return new Promise((resolve) => {
    image.addEventListener('load', resolve, { once: true });
    image.addEventListener('error', resolve, { once: true });
  });
}

/** The image's `naturalWidth` is 0 if it failed to load. */
export async function loadImage(url: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = url;
  await waitForImage(image);
  return image;
}

/** Returns the URL of a transparent image. It holds no space or comma after the media type, so it is valid in `srcset`. */
export function createBlankImageUrl(width: number, height: number): string {
  return `data:image/svg+xml,${encodeURIComponent(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"/>`)}`;
}
