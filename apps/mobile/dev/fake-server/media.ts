import type { Schemas } from '../../src/infrastructure/api/types';
import type { FakeFiles } from './files';
import { createId, createTimestamp, requireItem, type Handlers } from './handlers';
import type { FakeMemorials } from './memorials';

type MediaItem = Schemas['MediaItemResponse'];

export class FakeMedia {
  readonly items: MediaItem[] = [];

  constructor(
    private readonly memorials: FakeMemorials,
    private readonly files: FakeFiles,
  ) {}

  private storePhoto(memorialId: string, file: Blob | undefined): MediaItem {
    const image = this.files.addImage(file);
    const item: MediaItem = {
      id: createId(),
      memorialId,
      kind: 'photo',
      status: 'ready',
      storageId: createId(),
      url: image.largeUrl,
      image,
      bytes: file?.size ?? 0,
      width: 1600,
      height: 1200,
      durationSec: null,
      caption: '',
      failureCode: null,
      failureDetails: null,
      createdAt: createTimestamp(),
    };
    this.items.push(item);
    return item;
  }

  readonly handlers: Handlers = {
    upload_profile_photo: ({ path, file }) => {
      const item = this.storePhoto(path.memorial_id, file);
      const memorial = requireItem(this.memorials.items, path.memorial_id);
      Object.assign(memorial, { photoMediaId: item.id, photo: item.image });
      return item;
    },
    delete_profile_photo: ({ path }) => {
      const memorial = requireItem(this.memorials.items, path.memorial_id);
      Object.assign(memorial, { photoMediaId: null, photo: null });
    },
    get_media_item: ({ path }) => requireItem(this.items, path.media_id),
  };
}
