import type { ImageStore } from '@/services/image-store';

const PREFIX = 'image:';

function dataUrlOf(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(String(reader.result)));
    reader.readAsDataURL(new Blob([bytes], { type: 'image/webp' }));
  });
}

export const browserImageStore: ImageStore = {
  find: async (path) => localStorage.getItem(PREFIX + path) ?? undefined,
  async save(path, bytes) {
    const uri = await dataUrlOf(bytes);
    localStorage.setItem(PREFIX + path, uri);
    return uri;
  },
  async keepOnly(paths) {
    const kept = paths.map((path) => PREFIX + path);
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(PREFIX) && !kept.includes(key)) localStorage.removeItem(key);
    }
  },
};
