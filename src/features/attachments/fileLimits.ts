import type { ImageLimits } from '@/core/device/services';

export const MAX_BYTE_COUNT = 10 * 1024 * 1024;

// The server stores a page at this size.
export const PAGE_LIMITS: ImageLimits = { maxEdgePixels: 2600, maxByteCount: MAX_BYTE_COUNT };
