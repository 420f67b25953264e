import type { Schemas } from '../../infrastructure/api/types';

export type MediaItem = Schemas['MediaItemResponse'];
export type MediaKind = MediaItem['kind'];
export type Quota = Schemas['QuotaResponse'];

export const MEDIA_KINDS: MediaKind[] = ['photo', 'video', 'audio'];
