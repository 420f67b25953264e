import { router } from 'expo-router';

/** Opens the media player at `index` of the memorial's ready photos and videos. */
export function openPlayer(memorialId: string, index: number): void {
  router.navigate(`/memorials/${memorialId}/player?index=${index}`);
}
