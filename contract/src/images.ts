export const MAX_IMAGE_MEGABYTES = 10;
