import { router } from 'expo-router';

/** Opens the report form for `commentId`, or for the memorial itself when it is omitted. */
export function openReportScreen(memorialId: string, commentId?: string): void {
  router.navigate({
    pathname: `/memorials/${memorialId}/reports/new`,
    params: commentId ? { commentId } : {},
  });
}
