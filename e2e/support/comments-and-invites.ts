/** Prepares comments and invites through the real API. */
import { requestApi } from './api';

export function createComment(session, memorial, text, rating = null) {
  return requestApi('POST', `/memorials/${memorial.id}/comments`, {
    session,
    body: { text, rating },
  });
}

export function createInvite(session, memorial, email, role = 'viewer') {
  return requestApi('POST', `/memorials/${memorial.id}/invites`, {
    session,
    body: { email, role },
  });
}

export function acceptInvite(session, { token }) {
  return requestApi('POST', '/invites/accept', { session, body: { token } });
}
