import type { Schemas } from '../../src/infrastructure/api/types';
import type { FakeAccounts } from './accounts';
import {
  createId,
  createPage,
  createTimestamp,
  Refusal,
  requireItem,
  requireUser,
  type Handlers,
} from './handlers';
import type { FakeMemorials } from './memorials';

type Invite = Schemas['SentInviteResponse'];
type User = Schemas['UserResponse'];

export class FakeInvites {
  readonly items: Invite[] = [];

  constructor(
    private readonly accounts: FakeAccounts,
    private readonly memorials: FakeMemorials,
  ) {}

  createInvite(memorial: { id: string }, fields: Partial<Invite> = {}): Invite {
    const invite: Invite = {
      id: createId(),
      memorialId: memorial.id,
      email: 'henry@example.com',
      role: 'viewer',
      status: 'pending',
      token: createId(),
      userId: null,
      displayName: null,
      createdAt: createTimestamp(),
      lastSentAt: createTimestamp(),
      ...fields,
    };
    this.items.unshift(invite);
    return invite;
  }

  /** Stores an invite that `user` has accepted. */
  addMember(memorial: { id: string }, user: User, role: Invite['role'] = 'viewer'): Invite {
    return this.acceptInvite(this.createInvite(memorial, { email: user.email, role }), user);
  }

  private acceptInvite(invite: Invite, { id: userId, displayName }: User): Invite {
    return this.updateInvite(invite, { status: 'accepted', userId, displayName });
  }

  /** Applies `changes`, and copies the resulting membership into the stored memorial. */
  private updateInvite(invite: Invite, changes: Partial<Invite>): Invite {
    const { memorialId, userId, status, role } = Object.assign(invite, changes);
    const { roleByUserId } = requireItem(this.memorials.items, memorialId);
    if (userId && status === 'accepted') roleByUserId[userId] = role;
    else if (userId) delete roleByUserId[userId];
    return invite;
  }

  private requireInviteByToken(token: string): Invite {
    const invite = this.items.find((item) => item.token === token);
    if (!invite) throw new Refusal(404, 'invite_not_found');
    return invite;
  }

  readonly handlers: Handlers = {
    list_invites: ({ path }) =>
      createPage(this.items.filter(({ memorialId }) => memorialId === path.memorial_id)),
    create_invite: ({ path, body }) => this.createInvite({ id: path.memorial_id }, body),
    resend_invite: ({ path }) =>
      this.updateInvite(requireItem(this.items, path.invite_id), { lastSentAt: createTimestamp() }),
    update_invite: ({ path, body }) =>
      this.updateInvite(requireItem(this.items, path.invite_id), body),
    revoke_invite: ({ path }) => {
      this.updateInvite(requireItem(this.items, path.invite_id), { status: 'revoked' });
    },
    list_received_invites: ({ user }) =>
      createPage(
        this.items
          .filter(({ email, status }) => email === user?.email && status === 'pending')
          .map((invite) => {
            const { fullName, ownerId } = requireItem(this.memorials.items, invite.memorialId);
            const inviterName = requireItem(this.accounts.users, ownerId).displayName;
            return { ...invite, memorialName: fullName, inviterName };
          }),
      ),
    accept_invite: ({ body, user }) =>
      this.acceptInvite(this.requireInviteByToken(body.token), requireUser(user)),
    decline_invite: ({ body }) => {
      this.updateInvite(this.requireInviteByToken(body.token), { status: 'revoked' });
    },
    leave_memorial: ({ path, user }) => {
      const invite = this.items.find(
        ({ memorialId, userId }) => memorialId === path.memorial_id && userId === user?.id,
      );
      if (invite) this.updateInvite(invite, { status: 'revoked' });
    },
  };
}
