import {mediaTypeOf} from '@domain/images';
import type {Camera, PhotoFiles} from '@/services/photos';
import {useSwitches} from '../switches';

async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** The browser's file chooser, for the camera and the gallery alike. */
export const camera: Camera = {
  async pick(source) {
    if (source === 'camera' && useSwitches.getState().cameraRefused)
      return 'refused';
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    await new Promise(resolve => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file ? {uri: URL.createObjectURL(file)} : 'cancelled';
  },

  async resize(uri, {longestSide, format, quality}) {
    const image = await createImageBitmap(await blobAt(uri));
    const scale = Math.min(
      1,
      longestSide / Math.max(image.width, image.height),
    );
    const canvas = new OffscreenCanvas(
      Math.ceil(image.width * scale),
      Math.ceil(image.height * scale),
    );
    canvas
      .getContext('2d')
      ?.drawImage(image, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({
      type: format === 'png' ? 'image/png' : 'image/jpeg',
      quality: quality / 100,
    });
    return {uri: URL.createObjectURL(blob), bytes: blob.size};
  },

  discard: uri => URL.revokeObjectURL(uri),
};

async function dataUriOf(storagePath: string): Promise<string | null> {
  const stored = await caches.match(`/photos/${storagePath}`);
  if (!stored) return null;
  const reader = new FileReader();
  reader.readAsDataURL(await stored.blob());
  await new Promise(resolve => reader.addEventListener('load', resolve));
  return String(reader.result);
}

async function store(storagePath: string, photo: Blob): Promise<void> {
  const folder = await caches.open('photos');
  await folder.put(`/photos/${storagePath}`, new Response(photo));
}

/** Photos live in the browser's cache storage. */
export const photoFiles: PhotoFiles = {
  keep: async (uri, storagePath) => store(storagePath, await blobAt(uri)),
  uriOf: dataUriOf,
  readBase64: async storagePath =>
    (await dataUriOf(storagePath))?.split(',')[1] ?? null,
  async formWith(storagePath) {
    const stored = await caches.match(`/photos/${storagePath}`);
    if (!stored) return null;
    const form = new FormData();
    form.append('file', await stored.blob(), storagePath);
    return form;
  },
  write: (storagePath, content) =>
    store(storagePath, new Blob([content], {type: mediaTypeOf(storagePath)})),
  async remove(storagePath) {
    const folder = await caches.open('photos');
    await folder.delete(`/photos/${storagePath}`);
  },
};
