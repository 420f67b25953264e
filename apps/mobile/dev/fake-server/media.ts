import type { Schemas } from '../../src/infrastructure/api/types';
import type { FakeFiles } from './files';
import {
  createId,
  createPage,
  createTimestamp,
  requireItem,
  requireUser,
  slicePage,
  type Handlers,
} from './handlers';
import type { FakeMemorials } from './memorials';
import { buildQuota } from './quota';

type MediaItem = Schemas['MediaItemResponse'];

const GALLERY_PAGE_SIZE = 60;

export class FakeMedia {
  items: MediaItem[] = [];
  videoPoster: Blob | undefined;

  constructor(
    private readonly memorials: FakeMemorials,
    private readonly files: FakeFiles,
  ) {}

  createItem(memorialId: string, fields: Partial<MediaItem> = {}, file?: Blob): MediaItem {
    const item = { ...this.buildItem(memorialId, fields.kind ?? 'photo', file), ...fields };
    this.items.push(item);
    this.updateMemorial(memorialId);
    return item;
  }

  private buildItem(memorialId: string, kind: MediaItem['kind'], file?: Blob): MediaItem {
    const isPhoto = kind === 'photo';
    return {
      id: createId(),
      memorialId,
      kind,
      status: 'ready',
      storageId: createId(),
      url: this.files.addFile(file),
      image: kind === 'audio' ? null : this.files.addImage(isPhoto ? file : this.videoPoster),
      bytes: file?.size ?? 0,
      width: 1600,
      height: 1200,
      durationSec: isPhoto ? null : 60,
      caption: '',
      failureCode: null,
      failureDetails: null,
      createdAt: createTimestamp(),
    };
  }

  private listItems(memorialId: string): MediaItem[] {
    return this.items.filter((item) => item.memorialId === memorialId);
  }

  private listReadyItems(memorialId: string, ...kinds: MediaItem['kind'][]): MediaItem[] {
    return this.listItems(memorialId).filter(
      ({ status, kind }) => status === 'ready' && kinds.includes(kind),
    );
  }

  private buildGalleryPage(
    memorialId: string,
    cursor?: string,
  ): Schemas['MemorialDetail']['gallery'] {
    return slicePage(this.listReadyItems(memorialId, 'photo', 'video'), GALLERY_PAGE_SIZE, cursor);
  }

  private updateMemorial(memorialId: string): void {
    const recordings = this.listReadyItems(memorialId, 'audio');
    Object.assign(requireItem(this.memorials.items, memorialId), {
      recordings,
      gallery: this.buildGalleryPage(memorialId),
      mediaCounts: {
        photo: this.listReadyItems(memorialId, 'photo').length,
        video: this.listReadyItems(memorialId, 'video').length,
        audio: recordings.length,
      },
    });
  }

  private removeItem(mediaId: string): MediaItem {
    const item = requireItem(this.items, mediaId);
    this.items = this.items.filter(({ id }) => id !== mediaId);
    return item;
  }

  readonly handlers: Handlers = {
    upload_profile_photo: ({ path, file }) => {
      const item = this.buildItem(path.memorial_id, 'photo', file);
      const memorial = requireItem(this.memorials.items, path.memorial_id);
      Object.assign(memorial, { photoMediaId: item.id, photo: item.image });
      return item;
    },
    delete_profile_photo: ({ path }) => {
      const memorial = requireItem(this.memorials.items, path.memorial_id);
      Object.assign(memorial, { photoMediaId: null, photo: null });
    },
    upload_media_item: ({ path, query: { kind = 'photo' }, file }) =>
      this.createItem(path.memorial_id, { kind: kind as MediaItem['kind'] }, file),
    list_gallery_items: ({ path, query }) => this.buildGalleryPage(path.memorial_id, query.cursor),
    list_editable_media_items: ({ path }) => createPage(this.listItems(path.memorial_id)),
    get_quota: ({ path, user }) =>
      buildQuota(requireItem(this.memorials.items, path.memorial_id), requireUser(user)),
    get_media_item: ({ path }) => requireItem(this.items, path.media_id),
    update_media_item: ({ path, body: { previous, ...changes } }) =>
      Object.assign(requireItem(this.items, path.media_id), changes),
    move_media_item: ({ path, body }) => {
      const item = this.removeItem(path.media_id);
      this.items.splice(this.items.findIndex(({ id }) => id === body.afterId) + 1, 0, item);
      this.updateMemorial(item.memorialId);
    },
    delete_media_item: ({ path }) => this.updateMemorial(this.removeItem(path.media_id).memorialId),
  };
}
