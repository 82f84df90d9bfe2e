export const MAX_FILE_MEGABYTES = 10;
export const MAX_PAGES = 20;
export const MAX_MEGAPIXELS = 40;
