import type { Buffer } from 'node:buffer';
import type { ControlPage, PageImage } from '../pages/page-types';
import { createHash } from 'node:crypto';
import { getBackgroundImage } from '../pages/page-background';

export type ImageFile = { body: Buffer | string; contentType: string; etag: string };

function detectContentType(body: Buffer | string): string {
  if (typeof body === 'string') {
    return 'image/svg+xml';
  }
  return body.toString('latin1', 0, 3) === 'GIF' ? 'image/gif' : 'image/png';
}

function listPageImages(page: ControlPage): PageImage[] {
  const elementImages = page.elements.flatMap((element) => {
    if (element.kind === 'deviceState') {
      return [element.onImage, element.offImage];
    }
    return element.kind === 'image' ? [element.image] : [];
  });
  return [getBackgroundImage(page), ...elementImages];
}

/** The files under /web/images/, rendered on demand. */
export class ImageStore {
  private readonly images = new Map<string, PageImage>();
  private readonly files = new WeakMap<PageImage, ImageFile>();

  addPageImages(page: ControlPage): void {
    listPageImages(page).forEach(image => this.images.set(image.name, image));
  }

  replace(name: string, body: Buffer | string): void {
    if (!this.images.has(name)) {
      throw new Error(`The mock server has no image with name "${name}"`);
    }
    this.images.set(name, { name, render: () => body });
  }

  find(name: string): ImageFile | undefined {
    const image = this.images.get(name);
    if (image && !this.files.has(image)) {
      const body = image.render();
      const etag = `"${createHash('sha1').update(body).digest('hex')}"`;
      this.files.set(image, { body, contentType: detectContentType(body), etag });
    }
    return image && this.files.get(image);
  }
}
