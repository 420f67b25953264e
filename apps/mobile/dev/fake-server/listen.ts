/** Serves the seeded in-memory server on the port and hostname of the arguments. */
import { FakeServer } from './fake-server';
import { startHttpServer } from './http-server';
import { seedFakeServer } from './seed';

const server = new FakeServer();
seedFakeServer(server);
startHttpServer(server, Number(process.argv[2]), String(process.argv[3]));
