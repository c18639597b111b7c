const MAX_PHOTO_EDGE = 1600;

interface PhotoSize {
  width: number;
  height: number;
}

/** Scales an upright `size` down, never up, so that its long edge is at most `maxEdge` pixels. */
export function getPhotoTargetSize({ width, height }: PhotoSize, maxEdge = MAX_PHOTO_EDGE): PhotoSize {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
