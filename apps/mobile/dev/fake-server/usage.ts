import type { Schemas } from '../../src/infrastructure/api/types';
import { createPage, requireUser, type Handlers } from './handlers';
import type { FakeMemorials, StoredMemorial } from './memorials';

const LIMITS: Schemas['PlanLimits'] = {
  free: { photo: 30, video: 3, audio: 5 },
  plus: { photo: 500, video: 50, audio: 100 },
};

function buildQuota(memorial: StoredMemorial, plusEnabled: boolean): Schemas['QuotaResponse'] {
  function buildKindQuota(kind: Schemas['MediaKind']): Schemas['KindQuota'] {
    const used = memorial.mediaCounts[kind];
    const limit = LIMITS[plusEnabled ? 'plus' : 'free'][kind];
    return {
      used,
      limit,
      remaining: limit - used,
      plusLimit: LIMITS.plus[kind],
      maxBytes: 0,
      maxDurationSec: null,
    };
  }
  return {
    plusEnabled,
    isOverLimit: false,
    photo: buildKindQuota('photo'),
    video: buildKindQuota('video'),
    audio: buildKindQuota('audio'),
  };
}

export class FakeUsage {
  constructor(private readonly memorials: FakeMemorials) {}

  readonly handlers: Handlers = {
    get_plan_limits: () => LIMITS,
    list_usage: (request) => {
      const user = requireUser(request.user);
      const plusEnabled = ['active', 'canceling'].includes(user.plusStatus);
      return createPage(
        this.memorials.items
          .filter(({ ownerId, deletedAt }) => ownerId === user.id && !deletedAt)
          .map((memorial) => ({ memorial, quota: buildQuota(memorial, plusEnabled) })),
      );
    },
  };
}
