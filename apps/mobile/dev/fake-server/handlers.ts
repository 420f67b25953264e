/** The type of a handler, derived from its OpenAPI operation, and helpers for writing one. */
import type { operations } from '../../src/infrastructure/api/schema.generated';
import type { Schemas } from '../../src/infrastructure/api/types';

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : void;
type SuccessBody<Responses> = JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>;

interface HandlerRequest<Operation extends operations[keyof operations]> {
  path: NonNullable<Operation['parameters']['path']>;
  /** Every value is a string, as in the URL. */
  query: Partial<Record<keyof NonNullable<Operation['parameters']['query']>, string>>;
  body: JsonContent<NonNullable<Operation['requestBody']>>;
  /** The multipart field `file`. */
  file: File | undefined;
  user: Schemas['UserResponse'] | undefined;
}

export type Handlers = {
  [Id in keyof operations]?: (
    request: HandlerRequest<operations[Id]>,
  ) => SuccessBody<operations[Id]['responses']>;
};

export class Refusal extends Error {
  readonly body: Schemas['ErrorResponse'];

  constructor(
    readonly status: number,
    code: Schemas['ErrorResponse']['code'],
    extraFields: Pick<Schemas['ErrorResponse'], 'fieldErrors' | 'details'> = {},
  ) {
    super(`The in-memory server refused the request with ${code}.`);
    this.body = { code, message: this.message, ...extraFields };
  }
}

export function requireUser(user: Schemas['UserResponse'] | undefined): Schemas['UserResponse'] {
  if (!user) throw new Refusal(401, 'unauthenticated');
  return user;
}

export function requireItem<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Refusal(404, 'not_found');
  return item;
}

export function createPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

/** `cursor` is the index of the page's first item. */
export function slicePage<Item>(
  items: Item[],
  pageSize: number,
  cursor = '0',
): { items: Item[]; nextCursor: string | null } {
  const endIndex = Number(cursor) + pageSize;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

let lastIdNumber = 0;

export function createId(): string {
  return `00000000-0000-4000-8000-${String(++lastIdNumber).padStart(12, '0')}`;
}

export function createTimestamp(): string {
  return new Date().toISOString();
}

export function addDays(timestamp: string, dayCount: number): string {
  return new Date(Date.parse(timestamp) + dayCount * 24 * 60 * 60 * 1000).toISOString();
}
