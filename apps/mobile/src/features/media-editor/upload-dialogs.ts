/** The dialogs behind the tile of a file that is not in the gallery. */
import type { ErrorCode } from '../../infrastructure/api/api-error';
import { describeErrorCode, getMediaNoun } from '../../infrastructure/api/error-messages';
import { getServices } from '../../infrastructure/services';
import { confirmAction, showDialog, type DialogRequest } from '../../shared/feedback/feedback';
import type { MediaItem, MediaKind } from '../media/media-item';
import { deleteMediaItem, getCachedQuota } from '../media/media-queries';
import type { MemorialDetail } from '../memorials/memorial';
import { discardUploads } from '../uploads/discard-uploads';
import {
  getItemFailure,
  getMemorialUploads,
  isUploadActive,
  requeueUpload,
  type Upload,
  type UploadFailure,
} from '../uploads/upload-store';
import { openPlan } from './media-navigation';
import { explainQuotaBlock } from './quota-messages';

type Choice = DialogRequest<() => unknown>['choices'][number];

/** Failures that the file's content causes, so that a retry gives the same result. */
const CONTENT_ERROR_CODES: ErrorCode[] = [
  'media_damaged',
  'media_empty',
  'media_too_large',
  'media_too_long',
  'media_too_many_pixels',
  'media_unsupported',
];
const MIME_TYPE_BY_KIND: Record<MediaKind, string> = {
  photo: 'image/*',
  video: 'video/*',
  audio: 'audio/*',
};

export function canRetryUpload({ failure }: Upload): boolean {
  return failure !== undefined && !CONTENT_ERROR_CODES.includes(failure.code);
}

export function describeFailure({ code, details }: UploadFailure): string {
  return describeErrorCode(code, details);
}

async function shareLocalCopy({ fileKey, kind }: Upload): Promise<void> {
  const { pendingFiles, fileSharing } = getServices();
  await fileSharing.shareFile(await pendingFiles.getFileUri(fileKey), MIME_TYPE_BY_KIND[kind]);
}

function createDiscardChoice(label: string, uploads: Upload[]): Choice {
  async function confirmDiscard(): Promise<void> {
    const isConfirmed =
      !uploads.some(({ isCaptured }) => isCaptured) ||
      (await confirmAction({
        title: 'Delete the only copy?',
        message: 'What you filmed, photographed or recorded in Rosemary isn’t kept anywhere else.',
        confirmLabel: 'Delete',
        cancelLabel: 'Keep it',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await discardUploads(uploads.map(({ fileKey }) => fileKey));
  }
  return { label, variant: 'danger', value: confirmDiscard };
}

/** Shows `request` with choices to save `upload`, and to discard it or all `similarUploads`. */
async function showFileDialog(
  request: DialogRequest<() => unknown>,
  upload: Upload,
  similarUploads: Upload[],
): Promise<void> {
  const choices = [...request.choices];
  if (upload.isCaptured) {
    choices.push({
      label: 'Save a copy',
      variant: choices.length === 0 ? 'primary' : 'secondary',
      value: () => shareLocalCopy(upload),
    });
  }
  const verb = isUploadActive(upload) ? 'Cancel' : 'Remove';
  choices.push(createDiscardChoice(`${verb} this upload`, [upload]));
  if (similarUploads.length > 1) {
    choices.push(createDiscardChoice(`${verb} all ${similarUploads.length}`, similarUploads));
  }
  const runChoice = await showDialog({ ...request, choices, cancelLabel: 'Close' });
  await runChoice?.();
}

export function showOrphanedUploadDialog(upload: Upload, orphanedUploads: Upload[]): Promise<void> {
  const title = `This ${getMediaNoun(upload.kind)} wasn’t added`;
  const message = upload.isCaptured
    ? 'You made it in Rosemary, so save a copy if you’d like to keep it.'
    : 'Removing it here leaves the original where you chose it from.';
  return showFileDialog({ title, message, choices: [] }, upload, orphanedUploads);
}

export async function showUploadDialog(memorial: MemorialDetail, upload: Upload): Promise<void> {
  const noun = getMediaNoun(upload.kind);
  const similarUploads = getMemorialUploads(memorial.id).filter(
    ({ status }) => status === upload.status,
  );
  const choices: Choice[] = [];
  let title = `This ${noun} is being added`;
  let message = 'You can leave this screen. It carries on whenever Rosemary has a connection.';

  if (upload.failure) {
    title = `This ${noun} wasn’t added`;
    message = describeFailure(upload.failure);
    if (canRetryUpload(upload)) {
      choices.push({ label: 'Retry', value: () => requeueUpload(upload) });
    }
  } else if (upload.status === 'blocked') {
    const block = explainQuotaBlock(memorial, getCachedQuota(memorial.id), similarUploads);
    title = `There is no room for this ${noun}`;
    message = block.message;
    if (block.canUpgrade) choices.push({ label: 'Upgrade', value: openPlan });
  }

  await showFileDialog({ title, message, choices }, upload, similarUploads);
}

/** For an item that failed on the server and has no copy on this phone. */
export async function showFailedItemDialog(item: MediaItem): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `This ${getMediaNoun(item.kind)} wasn’t added`,
    message: describeFailure(getItemFailure(item)),
    confirmLabel: 'Remove',
    cancelLabel: 'Close',
    isDestructive: true,
  });
  if (isConfirmed) await deleteMediaItem(item.memorialId, item.id);
}
