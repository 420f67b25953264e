import type { FakeServer } from './fake-server';
import { seedCommentsAndInvites } from './seed-comments-and-invites';
import { readSeedPhoto, seedFiles } from './seed-files';

const CAPTION_BY_PHOTO_NAME = {
  'cottage-garden': 'The garden on Harbour Row',
  'harbour-evening': 'The harbour from the kitchen window',
  'spring-blossom': '',
  lighthouse: 'The Sunday walk, in all weathers',
  'autumn-orchard': '',
  'mountain-lake': '',
};

export function seedFakeServer(server: FakeServer): void {
  seedFiles(server);
  const margaret = server.accounts.createUser({ email: 'margaret@example.com' });
  server.accounts.createUser({ email: 'noor@example.com', displayName: 'Noor' });
  server.memorials.createMemorial({
    ownerId: margaret.id,
    fullName: 'Samuel Quill',
    birthDate: '1934-09-02',
    passingDate: '2011-01-19',
    visibility: 'private',
    photo: server.files.addImage(readSeedPhoto('portrait-2')),
    bio: 'A boatbuilder, a slow talker and a patient listener.',
  });
  const ada = server.memorials.createMemorial({
    ownerId: margaret.id,
    photo: server.files.addImage(readSeedPhoto('portrait-1')),
    bio: 'A teacher for forty years, a gardener for eighty.',
    obituary: 'Ada was born above her father’s chandlery. She never lived out of sight of the sea.',
  });
  for (const { id, birthDate } of server.memorials.items) {
    server.timeline.createEvent(id, { date: birthDate, title: 'Born by the harbour' });
    server.timeline.createEvent(id, { title: 'Married', description: 'It rained. Nobody minded.' });
    for (const [name, caption] of Object.entries(CAPTION_BY_PHOTO_NAME)) {
      server.media.createItem(id, { caption }, readSeedPhoto(name));
    }
  }
  seedCommentsAndInvites(server, margaret);
  // A member to whom Margaret can offer a memorial, or whom she can name as successor.
  const daniel = server.accounts.createUser({ email: 'daniel@example.com', displayName: 'Daniel' });
  for (const memorial of server.memorials.items) server.invites.addMember(memorial, daniel);
  server.cart.createItem({ userId: margaret.id, memorialId: ada.id });
  const address = server.addresses.createAddress({ userId: margaret.id });
  const order = server.orders.createOrder(address.id);
  server.orders.changeStatus(order, 'paid', 'in_production', 'shipped');
  // Payment has emptied the cart.
  server.cart.createItem({ userId: margaret.id, memorialId: ada.id });
}
