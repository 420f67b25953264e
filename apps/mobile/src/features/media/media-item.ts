import type { Schemas } from '../../infrastructure/api/types';

export type MediaItem = Schemas['MediaItemResponse'];
export type MediaKind = MediaItem['kind'];
export type Quota = Schemas['QuotaResponse'];

export const MEDIA_KINDS: MediaKind[] = ['photo', 'video', 'audio'];

export const TITLE_BY_KIND: Record<MediaKind, string> = {
  photo: 'Photo',
  video: 'Video',
  audio: 'Recording',
};

/** Returns the accessibility label of the item at `index`, such as "Photo 3, In the garden". */
export function describeMediaItem({ kind, caption }: MediaItem, index: number): string {
  return [`${TITLE_BY_KIND[kind]} ${index + 1}`, caption].filter(Boolean).join(', ');
}

/** Returns the items that are ordered together with `kind`: recordings, or photos and videos. */
export function filterSection(items: MediaItem[], kind: MediaKind): MediaItem[] {
  return items.filter((item) => (item.kind === 'audio') === (kind === 'audio'));
}

export function getAspectRatio({ width, height }: MediaItem): number {
  return width && height ? width / height : 1;
}

export function countGalleryItems({ mediaCounts }: Schemas['MemorialDetail']): number {
  return mediaCounts.photo + mediaCounts.video;
}
