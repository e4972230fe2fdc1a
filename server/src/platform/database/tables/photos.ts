export interface PhotosTables {
  photos: { id: string; bytes: Buffer; createdAt: number };
}
