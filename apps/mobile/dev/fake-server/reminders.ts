import type { Schemas } from '../../src/infrastructure/api/types';
import { requireItem, requireUser, type Handlers } from './handlers';
import type { FakeMemorials } from './memorials';

export class FakeReminders {
  /** The key is `<memorial id>:<user id>`. */
  private readonly selectionByKey = new Map<string, Schemas['ReminderUpdate']>();

  constructor(private readonly memorials: FakeMemorials) {}

  private buildResponse(memorialId: string, userId: string): Schemas['ReminderResponse'] {
    const memorial = requireItem(this.memorials.items, memorialId);
    return {
      birthday: false,
      anniversary: false,
      timeZone: null,
      ...this.selectionByKey.get(`${memorialId}:${userId}`),
      isBirthdayAvailable: memorial.birthDatePrecision === 'day',
      isAnniversaryAvailable: memorial.passingDatePrecision === 'day',
    };
  }

  readonly handlers: Handlers = {
    get_reminders: ({ path, user }) => this.buildResponse(path.memorial_id, requireUser(user).id),
    update_reminders: ({ path, user, body }) => {
      const userId = requireUser(user).id;
      this.selectionByKey.set(`${path.memorial_id}:${userId}`, body);
      return this.buildResponse(path.memorial_id, userId);
    },
  };
}
