/** The system browser fetches each file, so an archive of any size never passes through the app. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { callApi, resolveUrl } from '../../infrastructure/api/client';
import type { Schemas } from '../../infrastructure/api/types';

function createExportLink(
  memorialId: string,
  body: Schemas['ExportLinkCreate'] = {},
): Promise<Schemas['DownloadLinkResponse']> {
  const params = { path: { memorial_id: memorialId } };
  return callApi((api) => api.POST('/memorials/{memorial_id}/export-links', { params, body }));
}

export function useExportSize(memorialId: string): UseQueryResult<Schemas['ExportSizeResponse']> {
  const params = { path: { memorial_id: memorialId } };
  return useQuery({
    queryKey: ['memorial', memorialId, 'export-size'],
    queryFn: () => callApi((api) => api.GET('/memorials/{memorial_id}/export-size', { params })),
  });
}

export async function downloadExport(memorialId: string): Promise<void> {
  const { url } = await createExportLink(memorialId);
  await Linking.openURL(resolveUrl(url));
}

export async function mailExportLink(memorialId: string): Promise<void> {
  await createExportLink(memorialId, { sendMail: true });
}

export async function openPrintableCard(
  memorialId: string,
  paperSize: Schemas['PaperSize'],
): Promise<void> {
  const params = { path: { memorial_id: memorialId } };
  const { url } = await callApi((api) =>
    api.POST('/memorials/{memorial_id}/card-links', { params, body: { paperSize } }),
  );
  await Linking.openURL(resolveUrl(url));
}
