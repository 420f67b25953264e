import openapi from '../../../../server/openapi.json';
import type { Handlers } from './handlers';

interface Operation {
  id: keyof Handlers;
  method: string;
  /** With parameters in braces, as in the OpenAPI file. */
  path: string;
}

export const OPERATIONS: Operation[] = Object.entries(openapi.paths).flatMap(([path, pathItem]) =>
  Object.entries<{ operationId: string }>(pathItem).map(([method, { operationId }]) => ({
    id: operationId as keyof Handlers,
    method: method.toUpperCase(),
    path,
  })),
);
