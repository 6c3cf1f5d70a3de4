import type { ImageStore } from '@/services/image-store';

export const browserImageStore: ImageStore = {};
