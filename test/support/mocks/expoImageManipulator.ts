import { devicePhotos, type SaveOptions } from '../device/photos';

type Size = { width: number; height: number };

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

function createImage(size: Size) {
  return {
    ...size,
    release: () => undefined,
    async saveAsync(options?: SaveOptions) {
      const image = {
        ...size,
        ...options,
        uri: `file:///cache/image-${devicePhotos.savedImages.length}.jpg`,
      };
      devicePhotos.savedImages.push(image);
      return image;
    },
  };
}

function createContext({ width, height }: Size) {
  let size = { width, height };
  return {
    resize(target: Partial<Size>) {
      const scale = target.width ? target.width / width : (target.height ?? height) / height;
      size = { width: Math.round(width * scale), height: target.height ?? Math.round(height * scale) };
      return this;
    },
    release: () => undefined,
    renderAsync: async () => createImage(size),
  };
}

function getImageSize(uri: string): Size {
  const images = [...devicePhotos.selection, ...devicePhotos.savedImages];
  return images.find((image) => image.uri === uri) ?? { width: 4032, height: 3024 };
}

export const ImageManipulator = {
  manipulate: (source: string | Size) =>
    createContext(typeof source === 'string' ? getImageSize(source) : source),
};
