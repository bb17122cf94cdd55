import type { PickedPhoto } from '@/core/video/admit-photos';

/** The shorter side of a photo as a video needs it, in pixels. */
export const PHOTO_SIZE = 640;

/** `limit` is at least 1: the iPhone's picker takes 0 to mean no limit. */
export type PickPhotos = (limit: number) => Promise<PickedPhoto[]>;
