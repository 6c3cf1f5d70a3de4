export type ImageStore = object;

export const phoneImageStore: ImageStore = {};
