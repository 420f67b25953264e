import { formatDuration } from '../../shared/formatting/durations';
import { formatCount } from '../../shared/formatting/text';
import { ApiError, type ErrorCode, type ErrorDetails } from './api-error';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

function formatDelay(seconds: number): string {
  const minuteCount = Math.ceil(seconds / 60);
  if (minuteCount <= 90) return formatCount(minuteCount, 'minute');
  return formatCount(Math.ceil(minuteCount / 60), 'hour');
}

/** Returns the users' word for a media kind. */
export function getMediaNoun(kind: unknown): string {
  return kind === 'audio' ? 'recording' : String(kind);
}

const MESSAGE_BY_CODE: Record<ErrorCode, string | ((details: ErrorDetails) => string)> = {
  // General
  network_error: 'This needs a connection. Please check your signal or Wi-Fi.',
  internal_error: 'Something went wrong on our side. Please try again.',
  service_unavailable: 'Rosemary can’t answer just now. Please try again in a few minutes.',
  bad_request: UNEXPECTED_ERROR_MESSAGE,
  forbidden: 'Only the people who look after this memorial can do that.',
  not_found: 'We couldn’t find that. It may have been removed.',
  payload_too_large: 'That is too large to send.',
  rate_limited: ({ retryAfterSeconds }) =>
    `Too many tries for now. Please try again in ${formatDelay(Number(retryAfterSeconds))}.`,
  validation_failed: 'Please check what you entered.',
  required: 'Please fill this in.',
  too_short: 'This is too short.',
  too_long: 'This is too long.',
  invalid_characters: 'This has a hidden character that can’t be saved. Try typing it again.',
  invalid_email: 'This doesn’t look like an email address.',
  invalid_value: 'Please check this.',

  // Accounts
  unauthenticated: 'Please sign in to continue.',
  invalid_credentials: 'That email and password don’t match an account.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  email_not_verified: 'Please confirm your email address first.',
  email_taken: 'There is already an account with this email.',
  account_closed: 'This account is closed. Sign in to restore it.',
  wrong_password: 'That isn’t your password.',

  // Memorials
  memorial_private: 'This memorial is private',
  memorial_removed: 'This memorial is no longer available',
  memorial_not_found: 'No memorial has this code',
  edit_conflict: 'This was changed on another device. Your version is still here.',
  date_in_future: 'This date is in the future.',
  passing_before_birth: 'The date of passing is before the birth date.',

  // Timeline
  timeline_full: ({ limit }) => `A timeline holds up to ${limit} events. Delete one to add this.`,

  // Media
  upload_interrupted: 'The connection dropped before the whole file arrived. Please try again.',
  quota_exceeded: ({ kind, used, limit }) =>
    Number(used) > Number(limit)
      ? `This memorial has ${used} ${getMediaNoun(kind)}s, and the free plan has room for ${limit}. They all stay, but nothing new can be added for now.`
      : `This memorial has an allowance of ${limit} ${getMediaNoun(kind)}s.`,
  media_too_large: ({ limitBytes }) =>
    `This file is too large. The limit is ${Math.round(Number(limitBytes) / 2 ** 20)} MB.`,
  media_empty: 'This file is empty.',
  media_damaged: 'This file is damaged or incomplete. Try another copy of it.',
  media_unsupported: 'This file isn’t a photo, video or recording that we can open.',
  media_too_long: ({ kind, durationSec, limitSec }) =>
    `This ${getMediaNoun(kind)} is ${formatDuration(Number(durationSec))} long. The limit is ${formatCount(Number(limitSec) / 60, 'minute')}.`,
  media_too_many_pixels: ({ megapixels, limitMegapixels }) =>
    `This picture has ${megapixels} megapixels. The limit is ${limitMegapixels}.`,
  storage_full: 'We can’t store new files at the moment. Please try again later.',

  // Comments, invites and reports
  author_blocked: 'The family isn’t accepting tributes from this account.',
  author_is_moderator: 'This person helps look after the memorial, so they can’t be blocked.',
  invite_limit_reached: 'This memorial has as many invitations as it can hold. Remove one first.',
  comment_not_found: 'That tribute is no longer here.',
  comment_taken_down: 'We took this tribute down after a report, so it can’t be changed.',
  already_invited: 'You’ve already invited this address. You can resend it from the list.',
  already_member: 'This person is already part of the memorial.',
  invite_email_mismatch: ({ maskedEmail }) => `The invitation was sent to ${maskedEmail}.`,
  invite_not_found: 'We couldn’t find this invitation',
  invite_not_pending: 'This invitation has already been answered or revoked.',
  invite_revoked: 'This invitation is no longer active',
  owner_cannot_leave: 'This memorial is yours. Pass it on to someone before you leave.',

  // Plaques and cart
  engraving_too_long: ({ length, maxLength }) =>
    `This is ${formatCount(Number(length) - Number(maxLength), 'character')} too long for this plaque.`,
  engraving_character_missing: ({ character, line }) =>
    `This font can’t engrave “${character}” on line ${line}. If no other font can, please replace it.`,
  engraving_character_invisible: ({ characterName, line }) =>
    `Line ${line} has a hidden character (${String(characterName).toLowerCase()}). Try typing the line again.`,
  engraving_line_too_wide: ({ line }) =>
    `Line ${line} is too long to engrave clearly. Shorten it, or split it in two.`,
  engraving_too_many_lines: ({ line, maxLines }) =>
    `Line ${line} doesn’t fit. This design has room for ${formatCount(Number(maxLines), 'line')}.`,
  qr_code_too_large: 'The code doesn’t fit on this plaque. Please choose a larger one.',
  product_unavailable: 'We no longer make this plaque.',
  cart_full: 'Your cart is full. Order or remove a plaque to make room.',
  cart_item_not_found: 'This plaque is no longer in your cart.',

  // Addresses and orders
  order_status_conflict: 'This order has just changed. Please look at it again.',
  address_not_found: 'That address has been deleted.',
  address_limit_reached: 'Your address list is full. Delete one to make room.',
  shipping_unavailable: 'We can’t deliver to this country yet. Please choose another address.',
  cart_empty: 'Your cart is empty.',
  cart_changed: 'Your cart or its price has changed. Nothing was charged. Please check it again.',
  engraving_not_confirmed:
    'Please check the engraving and tick the box. It can’t be changed later.',
  payment_status_unknown:
    'We couldn’t get an answer about your payment. It is safe to retry: you won’t be charged twice.',
  payments_unavailable: 'Ordering isn’t open yet. We’ll keep your cart as it is.',
  order_not_found: 'We can’t find this order.',
  order_not_cancellable: 'This order can no longer be cancelled.',

  // Plus and deletion
  purchase_invalid:
    'The App Store couldn’t confirm this purchase. If you were charged, write to us.',
  purchase_owned_by_another_account:
    'This Plus belongs to another Rosemary account. Sign in to that account to use it.',
  sandbox_purchase_refused: 'That was a test purchase, so nothing was charged and Plus stays off.',
  store_not_supported: 'We can’t confirm purchases at the moment. Please try again later.',
  store_unavailable: 'We can’t reach the App Store just now. Please try again in a little while.',

  // Ownership, reminders and exports
  recipient_not_member:
    'That person is no longer part of this memorial. Please choose someone else.',
  transfer_offer_not_found: 'This offer is no longer open.',
  not_successor: 'You are no longer named as the successor of this memorial.',
  reminder_day_unknown: 'The memorial doesn’t give the exact day, so we can’t remind you of it.',
};

export function describeErrorCode(code: ErrorCode, details: ErrorDetails = {}): string {
  // A newer server can send a code that this release does not know.
  const message = MESSAGE_BY_CODE[code] ?? UNEXPECTED_ERROR_MESSAGE;
  return typeof message === 'string' ? message : message(details);
}

export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return UNEXPECTED_ERROR_MESSAGE;
  return describeErrorCode(error.code, error.details);
}
