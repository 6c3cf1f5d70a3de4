/** In memory. `images` holds the bytes by their path on the server. */
export function anImageStore() {
  const images = new Map<string, Uint8Array>();
  const find = async (path) => (images.has(path) ? `file://${path}` : undefined);
  return {
    images,
    find,
    save(path, bytes) {
      images.set(path, bytes);
      return find(path);
    },
    async keepOnly(paths) {
      for (const path of images.keys()) if (!paths.includes(path)) images.delete(path);
    },
  };
}
