import { router } from 'expo-router';

import type { MediaItem } from '../media/media-item';

export function openPlan(): void {
  router.navigate('/plan');
}

export function openMediaStep(memorialId: string): void {
  router.navigate(`/memorials/${memorialId}/edit?step=media`);
}

export function openRecorder(memorialId: string): void {
  router.navigate(`/memorials/${memorialId}/recordings/new`);
}

export function openMediaItem({ id, memorialId }: MediaItem): void {
  router.navigate(`/memorials/${memorialId}/media/${id}/edit`);
}
