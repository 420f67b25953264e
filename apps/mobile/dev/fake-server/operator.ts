import type { Handlers } from './handlers';

export class FakeOperator {
  readonly handlers: Handlers = {
    get_operator: () => ({
      name: 'Rosemary Memorials',
      address: '4 Harbour Row, Saltby',
      supportEmail: 'support@rosemary.example',
    }),
  };
}
