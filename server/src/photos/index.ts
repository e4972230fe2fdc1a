export function photoPath(photoId: string | null): string | null {
  return photoId && `/api/photos/${photoId}`;
}
