import type { Schemas } from '../../src/infrastructure/api/types';
import type { Handlers } from './handlers';

export class FakeReports {
  readonly items: (Schemas['ReportCreate'] & { targetId: string })[] = [];

  readonly handlers: Handlers = {
    report_memorial: ({ path, body }) => {
      this.items.push({ ...body, targetId: path.memorial_id });
    },
    report_comment: ({ path, body }) => {
      this.items.push({ ...body, targetId: path.comment_id });
    },
  };
}
