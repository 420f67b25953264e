import type { Schemas } from '../../src/infrastructure/api/types';
import type { FakeServer } from './fake-server';

/** Adds comments to the public memorials of `owner`, and invites to the private ones. */
export function seedCommentsAndInvites(server: FakeServer, owner: Schemas['UserResponse']): void {
  for (const memorial of server.memorials.items.filter(({ ownerId }) => ownerId === owner.id)) {
    if (memorial.visibility === 'private') {
      server.invites.createInvite(memorial, { email: 'noor@example.com' });
      continue;
    }
    server.comments.createComment(memorial, { rating: 5, createdAt: '2024-11-08T12:00:00Z' });
    server.comments.createComment(memorial, {
      authorName: 'Iris',
      text: 'I still plant sweet peas the way she showed me.',
      status: 'pending',
    });
  }
}
