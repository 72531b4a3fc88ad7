export const MAX_PHOTO_EDGE_PX = 2048
export const MAX_PHOTO_MEGAPIXELS = 50

export const MAX_RECORDING_MS = 30 * 60_000
export const RECORDING_WARNING_MS = 29 * 60_000

/** Space for a 30-minute recording twice: as segments and as the joined file. */
export const MIN_FREE_DISK_BYTES = 32 * 1024 * 1024
