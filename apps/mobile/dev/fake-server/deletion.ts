import type { Schemas } from '../../src/infrastructure/api/types';
import type { FakeAccounts } from './accounts';
import {
  addDays,
  createPage,
  createTimestamp,
  requireItem,
  requireUser,
  type Handlers,
} from './handlers';
import type { FakeMemorials, StoredMemorial } from './memorials';

const RECOVERY_DAY_COUNT = 30;

export class FakeDeletion {
  readonly plaqueCountByMemorialId = new Map<string, number>();

  constructor(
    private readonly accounts: FakeAccounts,
    private readonly memorials: FakeMemorials,
  ) {}

  private listOwnedMemorials(user: Schemas['UserResponse'] | undefined): StoredMemorial[] {
    return this.memorials.items.filter(({ ownerId }) => ownerId === requireUser(user).id);
  }

  private buildPreview(memorial: StoredMemorial): Schemas['MemorialDeletionPreview'] {
    const plaqueCount = this.plaqueCountByMemorialId.get(memorial.id) ?? 0;
    return { ...memorial, plaqueCount, successorName: null, offerRecipientName: null };
  }

  readonly handlers: Handlers = {
    preview_memorial_deletion: ({ path }) =>
      this.buildPreview(requireItem(this.memorials.items, path.memorial_id)),
    delete_memorial: ({ path }) => {
      requireItem(this.memorials.items, path.memorial_id).deletedAt = createTimestamp();
    },
    list_deleted_memorials: ({ user }) =>
      createPage(
        this.listOwnedMemorials(user).flatMap(({ deletedAt, ...memorial }) =>
          deletedAt
            ? { ...memorial, deletedAt, purgeAt: addDays(deletedAt, RECOVERY_DAY_COUNT) }
            : [],
        ),
      ),
    restore_memorial: ({ path }) =>
      Object.assign(requireItem(this.memorials.items, path.memorial_id), { deletedAt: null }),
    preview_account_deletion: ({ user }) => ({
      memorials: this.listOwnedMemorials(user)
        .filter(({ deletedAt }) => !deletedAt)
        .map((memorial) => this.buildPreview(memorial)),
      plusStatus: requireUser(user).plusStatus,
    }),
    delete_account: (request) => {
      const user = requireUser(request.user);
      this.accounts.requirePassword(user, 'password', request.body.password);
      const purgeAt = addDays(createTimestamp(), RECOVERY_DAY_COUNT);
      this.accounts.purgeAtByUserId.set(user.id, purgeAt);
      return { purgeAt };
    },
    restore_account: ({ body }) => {
      const user = this.accounts.authenticateUser(body);
      this.accounts.purgeAtByUserId.delete(user.id);
      return { token: user.id, user };
    },
  };
}
