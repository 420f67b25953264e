import type { Schemas } from '../../src/infrastructure/api/types';
import type { StoredMemorial } from './memorials';

export const PLAN_LIMITS = {
  free: { photo: 30, video: 3, audio: 5 },
  plus: { photo: 500, video: 50, audio: 100 },
};
const FILE_LIMITS = {
  photo: { maxBytes: 25 * 2 ** 20, maxDurationSec: null },
  video: { maxBytes: 500 * 2 ** 20, maxDurationSec: 300 },
  audio: { maxBytes: 500 * 2 ** 20, maxDurationSec: 900 },
};

/** Reports usage under the plan of `user`. No upload is refused because of it. */
export function buildQuota(
  memorial: StoredMemorial,
  user: Schemas['UserResponse'],
): Schemas['QuotaResponse'] {
  const plusEnabled = ['active', 'canceling'].includes(user.plusStatus);
  function buildKindQuota(kind: Schemas['MediaKind']): Schemas['KindQuota'] {
    const used = memorial.mediaCounts[kind];
    const limit = PLAN_LIMITS[plusEnabled ? 'plus' : 'free'][kind];
    const plusLimit = PLAN_LIMITS.plus[kind];
    return { used, limit, remaining: Math.max(limit - used, 0), plusLimit, ...FILE_LIMITS[kind] };
  }
  return {
    plusEnabled,
    isOverLimit: false,
    photo: buildKindQuota('photo'),
    video: buildKindQuota('video'),
    audio: buildKindQuota('audio'),
  };
}
