import type { Schemas } from '../../src/infrastructure/api/types';
import type { FakeFiles } from './files';
import { addDays, createTimestamp, type Handlers } from './handlers';

/** Every link serves a short text instead of an archive or a card. */
export class FakeExports {
  archiveBytes = 48_200_000;

  constructor(private readonly files: FakeFiles) {}

  private createLink(fileName: string): Schemas['DownloadLinkResponse'] {
    const blob = new Blob([`Only the real server builds ${fileName}.`], { type: 'text/plain' });
    return { url: this.files.addFile(blob), fileName, expiresAt: addDays(createTimestamp(), 7) };
  }

  readonly handlers: Handlers = {
    get_export_size: () => ({ bytes: this.archiveBytes }),
    create_export_link: () => this.createLink('memorial.zip'),
    create_card_link: () => this.createLink('card.pdf'),
  };
}
