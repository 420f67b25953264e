/** The messages of the WebSocket at `/live`. See docs/live-updates.md. */

export const MAX_MEMORIAL_COUNT = 100;
export const UNAUTHENTICATED_CLOSE_CODE = 4401;
export const USER_RESOURCES = [
  'me',
  'memorials',
  'invites',
  'orders',
  'cart',
  'plan',
  'transfers',
] as const;

export interface SubscriptionRequest {
  token: string | null;
  memorialIds: string[];
}

export type ServerMessage =
  | { resource: 'subscribed'; contentVersions: Record<string, number> }
  | { resource: 'refused' | 'memorial'; id: string }
  | { resource: (typeof USER_RESOURCES)[number] };
