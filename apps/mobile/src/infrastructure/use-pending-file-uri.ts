import { skipToken, useQuery } from '@tanstack/react-query';

import { getServices } from './services';

export function usePendingFileUri(fileKey: string | undefined): string | undefined {
  return useQuery({
    queryKey: ['pendingFile', fileKey],
    queryFn: fileKey ? () => getServices().pendingFiles.getFileUri(fileKey) : skipToken,
    staleTime: 'static',
  }).data;
}
