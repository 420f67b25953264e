import { canEditMemorial, type MemorialListItem } from '../memorials/memorial';
import {
  getMemorialUploads,
  isUploadActive,
  useUploadStore,
  type Upload,
} from '../uploads/upload-store';

interface UnsentUploads {
  groups: { memorial: MemorialListItem; uploads: Upload[] }[];
  /** Those of a memorial that is deleted, or that the user may no longer edit. */
  orphanedUploads: Upload[];
}

/** The uploads that wait for the user. `memorials` is the user's whole list. */
export function useUnsentUploads(memorials: MemorialListItem[]): UnsentUploads {
  const unsentUploads = useUploadStore(({ uploads }) => uploads).filter(
    (upload) => !isUploadActive(upload),
  );
  const editableMemorials = memorials.filter(canEditMemorial);
  return {
    groups: editableMemorials
      .map((memorial) => ({ memorial, uploads: getMemorialUploads(memorial.id, unsentUploads) }))
      .filter(({ uploads }) => uploads.length > 0),
    orphanedUploads: unsentUploads.filter(
      ({ memorialId }) => !editableMemorials.some(({ id }) => id === memorialId),
    ),
  };
}
