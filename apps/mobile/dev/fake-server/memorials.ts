import type { Schemas } from '../../src/infrastructure/api/types';
import {
  createId,
  createPage,
  createTimestamp,
  Refusal,
  requireItem,
  requireUser,
  type Handlers,
} from './handlers';

type User = Schemas['UserResponse'];

export type StoredMemorial = Omit<Schemas['MemorialDetail'], 'role'> & {
  /** The members other than the owner. */
  roleByUserId: Record<string, Schemas['MemberRole']>;
  pendingCommentCount: number;
};

function getRole(memorial: StoredMemorial, user: User | undefined): Schemas['MemberRole'] | null {
  if (!user) return null;
  return memorial.ownerId === user.id ? 'owner' : (memorial.roleByUserId[user.id] ?? null);
}

function buildDetail(
  memorial: StoredMemorial | undefined,
  user: User | undefined,
): Schemas['MemorialDetail'] {
  if (!memorial) throw new Refusal(404, 'memorial_not_found');
  if (memorial.deletedAt) throw new Refusal(404, 'memorial_removed');
  const role = getRole(memorial, user);
  if (memorial.visibility === 'private' && !role) throw new Refusal(403, 'memorial_private');
  return { ...memorial, role };
}

export class FakeMemorials {
  readonly items: StoredMemorial[] = [];

  createMemorial(fields: Partial<StoredMemorial> = {}): StoredMemorial {
    const id = createId();
    const memorial: StoredMemorial = {
      id,
      ownerId: createId(),
      qrSlug: `7K2M9${id.slice(-5)}`,
      fullName: 'Ada Quill',
      birthDate: '1938-03-14',
      birthDatePrecision: 'day',
      birthDateApproximate: false,
      passingDate: '2024-11-02',
      passingDatePrecision: 'day',
      passingDateApproximate: false,
      visibility: 'public',
      photoMediaId: null,
      photo: null,
      bio: '',
      obituary: '',
      plusEnabled: false,
      ratingAvg: 0,
      ratingCount: 0,
      contentVersion: 1,
      createdAt: createTimestamp(),
      updatedAt: createTimestamp(),
      deletedAt: null,
      timelineEvents: [],
      recordings: [],
      gallery: createPage([]),
      mediaCounts: { photo: 0, video: 0, audio: 0 },
      comments: createPage([]),
      commentCount: 0,
      roleByUserId: {},
      pendingCommentCount: 0,
      ...fields,
    };
    this.items.unshift(memorial);
    return memorial;
  }

  readonly handlers: Handlers = {
    list_memorials: ({ user }) =>
      createPage(
        this.items.flatMap((memorial) => {
          const role = getRole(memorial, requireUser(user));
          const photoCount = memorial.mediaCounts.photo;
          return role && !memorial.deletedAt ? [{ ...memorial, role, photoCount }] : [];
        }),
      ),
    create_memorial: ({ body, user }) =>
      this.createMemorial({ ...body, ownerId: requireUser(user).id }),
    get_memorial: ({ path, user }) =>
      buildDetail(
        this.items.find(({ id }) => id === path.memorial_id),
        user,
      ),
    get_memorial_by_slug: ({ path, user }) =>
      buildDetail(
        this.items.find(({ qrSlug }) => qrSlug === path.qr_slug),
        user,
      ),
    update_memorial: ({ path, body: { previous, ...changes } }) =>
      Object.assign(requireItem(this.items, path.memorial_id), changes),
  };
}
