import type { Schemas } from '../../src/infrastructure/api/types';
import type { FakeAccounts } from './accounts';
import {
  addDays,
  createPage,
  createTimestamp,
  Refusal,
  requireItem,
  requireUser,
  type Handlers,
} from './handlers';
import type { FakeMemorials, StoredMemorial } from './memorials';

const CLAIM_DAY_COUNT = 30;

export class FakeTransfers {
  readonly offerByMemorialId = new Map<string, Schemas['TransferOfferResponse']>();
  readonly successionByMemorialId = new Map<string, Schemas['SuccessionResponse']>();

  constructor(
    private readonly accounts: FakeAccounts,
    private readonly memorials: FakeMemorials,
  ) {}

  createOffer(memorialId: string, userId: string): void {
    const recipient = requireItem(this.accounts.users, userId);
    this.offerByMemorialId.set(memorialId, { recipient, createdAt: createTimestamp() });
  }

  nominateSuccessor(memorialId: string, userId: string): void {
    this.successionByMemorialId.set(memorialId, {
      successor: requireItem(this.accounts.users, userId),
      createdAt: createTimestamp(),
      claimedAt: null,
      claimCompletesAt: null,
    });
  }

  setClaimTime(memorialId: string, claimedAt: string | null): void {
    const succession = this.successionByMemorialId.get(memorialId);
    if (!succession) throw new Refusal(403, 'not_successor');
    succession.claimedAt = claimedAt;
    succession.claimCompletesAt = claimedAt && addDays(claimedAt, CLAIM_DAY_COUNT);
  }

  private listTransfers(memorial: StoredMemorial, userId: string): Schemas['TransferListItem'][] {
    const offer = this.offerByMemorialId.get(memorial.id);
    const succession = this.successionByMemorialId.get(memorial.id);
    const candidates = [
      { kind: 'offer', recipient: offer?.recipient, claimCompletesAt: null },
      {
        kind: succession?.claimedAt ? 'claim' : 'nomination',
        recipient: succession?.successor,
        claimCompletesAt: succession?.claimCompletesAt ?? null,
      },
    ] as const;
    return candidates.flatMap(({ recipient, ...fields }) => {
      if (!recipient || ![recipient.id, memorial.ownerId].includes(userId)) return [];
      return {
        ...fields,
        memorial,
        recipient,
        owner: requireItem(this.accounts.users, memorial.ownerId),
        isIncoming: recipient.id === userId,
        purgeAt: this.accounts.purgeAtByUserId.get(memorial.ownerId) ?? null,
      };
    });
  }

  readonly handlers: Handlers = {
    list_transfers: ({ user }) =>
      createPage(
        this.memorials.items.flatMap((memorial) =>
          this.listTransfers(memorial, requireUser(user).id),
        ),
      ),
    get_ownership: ({ path }) => {
      const { id, ownerId } = requireItem(this.memorials.items, path.memorial_id);
      return {
        owner: requireItem(this.accounts.users, ownerId),
        offer: this.offerByMemorialId.get(id) ?? null,
        succession: this.successionByMemorialId.get(id) ?? null,
      };
    },
    create_transfer_offer: ({ path, body }) => this.createOffer(path.memorial_id, body.userId),
    cancel_transfer_offer: ({ path }) => void this.offerByMemorialId.delete(path.memorial_id),
    decline_transfer_offer: ({ path }) => void this.offerByMemorialId.delete(path.memorial_id),
    accept_transfer_offer: ({ path, user }) => {
      const memorial = requireItem(this.memorials.items, path.memorial_id);
      memorial.roleByUserId[memorial.ownerId] = 'editor';
      memorial.ownerId = requireUser(user).id;
      memorial.deletedAt = null;
      this.offerByMemorialId.delete(memorial.id);
      this.successionByMemorialId.delete(memorial.id);
    },
    nominate_successor: ({ path, body }) => this.nominateSuccessor(path.memorial_id, body.userId),
    remove_successor: ({ path }) => void this.successionByMemorialId.delete(path.memorial_id),
    claim_memorial: ({ path }) => this.setClaimTime(path.memorial_id, createTimestamp()),
    withdraw_claim: ({ path }) => this.setClaimTime(path.memorial_id, null),
    decline_claim: ({ path }) => this.setClaimTime(path.memorial_id, null),
  };
}
