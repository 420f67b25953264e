import { Hono, type HonoRequest } from 'hono';

import { FakeResources } from './fake-resources';
import { Refusal, requireUser, type Handlers } from './handlers';
import { OPERATIONS } from './operations';

const SLOW_DELAY_MS = 3000;

/** Serves the API's routes from memory. It stores and returns; business rules are not here. */
export class FakeServer extends FakeResources {
  readonly switches = { slow: false, offline: false, refusing: false };
  /** The delay of each request under the slow switch. A test can replace it. */
  delayRequest = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  /** The refusing switch for single operations. Each entry refuses one request. */
  readonly nextRefusals = new Map<keyof Handlers, Refusal>();
  readonly requestLog: { operationId: keyof Handlers; body: unknown }[] = [];
  readonly handlers: Handlers = Object.assign(
    {},
    ...Object.values(this).map(
      (resource: { handlers?: Handlers } | undefined) => resource?.handlers,
    ),
  );
  private readonly app = new Hono();

  constructor() {
    super();
    this.app.notFound((context) => context.text('Only `npm run dev` serves this page.', 404));
    this.app.get('/health', (context) => context.body(null, this.switches.refusing ? 503 : 200));
    this.app.route('/dev/store', this.store.routes);
    for (const { id, method, path } of OPERATIONS) {
      this.app.on(method, path.replace(/{(\w+)}/g, ':$1'), ({ req }) =>
        this.handleRequest(id, req),
      );
    }
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    if (this.switches.offline) throw new TypeError('The in-memory server is offline.');
    if (this.switches.slow) await this.delayRequest();
    return this.app.fetch(request);
  };

  private async handleRequest(
    operationId: keyof Handlers,
    request: HonoRequest,
  ): Promise<Response> {
    try {
      const result = await this.callHandler(operationId, request);
      return result === undefined
        ? new Response(null, { status: 204 })
        : createJsonResponse(result, 200);
    } catch (error) {
      if (error instanceof Refusal) return createJsonResponse(error.body, error.status);
      throw error;
    }
  }

  private async callHandler(operationId: keyof Handlers, request: HonoRequest): Promise<unknown> {
    const contentType = request.header('Content-Type') ?? '';
    const body: unknown = contentType.includes('json') ? await request.json() : undefined;
    const file = contentType.includes('multipart') ? (await request.parseBody()).file : undefined;
    this.requestLog.push({ operationId, body });

    const refusal = this.nextRefusals.get(operationId);
    this.nextRefusals.delete(operationId);
    if (refusal) throw refusal;
    if (this.switches.refusing) throw new Refusal(503, 'internal_error');

    const token = request.header('Authorization')?.replace('Bearer ', '');
    const user = token
      ? requireUser(this.accounts.users.find(({ id }) => id === token))
      : undefined;
    const handler = this.handlers[operationId] as ((request: unknown) => unknown) | undefined;
    if (!handler) throw new Error(`Operation ${operationId} has no handler.`);
    return handler({ path: request.param(), query: request.query(), body, file, user });
  }
}

function createJsonResponse(body: unknown, status: number): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}
