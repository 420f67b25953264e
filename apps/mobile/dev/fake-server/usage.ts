import { createPage, requireUser, type Handlers } from './handlers';
import type { FakeMemorials } from './memorials';
import { buildQuota, PLAN_LIMITS } from './quota';

export class FakeUsage {
  constructor(private readonly memorials: FakeMemorials) {}

  readonly handlers: Handlers = {
    get_plan_limits: () => PLAN_LIMITS,
    list_usage: (request) => {
      const user = requireUser(request.user);
      return createPage(
        this.memorials.items
          .filter(({ ownerId, deletedAt }) => ownerId === user.id && !deletedAt)
          .map((memorial) => ({ memorial, quota: buildQuota(memorial, user) })),
      );
    },
  };
}
