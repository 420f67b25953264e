import type { Schemas } from '../../src/infrastructure/api/types';
import { createId } from './handlers';

/** Uploaded files. Every rendition URL serves the original. */
export class FakeFiles {
  readonly blobByUrl = new Map<string, Blob>();

  addFile(blob: Blob | undefined): string {
    const url = `/files/${createId()}`;
    if (blob) this.blobByUrl.set(url, blob);
    return url;
  }

  addImage(blob: Blob | undefined): Schemas['ImageResponse'] {
    const url = this.addFile(blob);
    return {
      placeholder: null,
      smallUrl: `${url}?size=small`,
      mediumUrl: `${url}?size=medium`,
      largeUrl: `${url}?size=large`,
    };
  }
}
