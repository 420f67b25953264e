import { showDialog } from '../../shared/feedback/feedback';
import { TITLE_BY_KIND } from '../media/media-item';
import { getCachedQuota } from '../media/media-queries';
import type { MemorialDetail } from '../memorials/memorial';
import { enqueueFiles } from '../uploads/enqueue-files';
import type { SourceFile } from '../uploads/upload-store';
import { openPlan } from './media-navigation';
import { explainQuotaBlock, formatFileCount } from './quota-messages';

/** Queues `files`, and tells the user about each one that is refused or over the quota. */
export async function addFiles(memorial: MemorialDetail, files: SourceFile[]): Promise<void> {
  const { queuedFiles, blockedFiles, rejections } = await enqueueFiles(memorial.id, files);
  if (rejections.length > 0) {
    await showDialog({
      title: `${formatFileCount(rejections.map(({ file }) => file))} can’t be added`,
      message: rejections
        .map(({ file, message }) => `${file.name ?? TITLE_BY_KIND[file.kind]}\n${message}`)
        .join('\n\n'),
      choices: [],
      cancelLabel: 'OK',
    });
  }
  if (blockedFiles.length > 0) {
    const { message, canUpgrade } = explainQuotaBlock(
      memorial,
      getCachedQuota(memorial.id),
      blockedFiles,
    );
    const isUpgradeChosen = await showDialog({
      title:
        queuedFiles.length > 0
          ? `Adding ${queuedFiles.length} of ${formatFileCount([...queuedFiles, ...blockedFiles])}`
          : 'There is no more room',
      message,
      choices: canUpgrade ? [{ label: 'Upgrade', value: true }] : [],
      cancelLabel: canUpgrade ? 'Not now' : 'OK',
    });
    if (isUpgradeChosen) openPlan();
  }
}
