import { FakeAccounts } from './accounts';
import { FakeAddresses } from './addresses';
import { FakeCart } from './cart';
import { FakeComments } from './comments';
import { FakeDeletion } from './deletion';
import { FakeExports } from './exports';
import { FakeFiles } from './files';
import { FakeInvites } from './invites';
import { FakeMedia } from './media';
import { FakeMemorials } from './memorials';
import { FakeOperator } from './operator';
import { FakeOrders } from './orders';
import { FakePlaques } from './plaques';
import { FakeReminders } from './reminders';
import { FakeReports } from './reports';
import { FakeSearch } from './search';
import { FakeStore } from './store';
import { FakeTimeline } from './timeline';
import { FakeTransfers } from './transfers';
import { FakeUsage } from './usage';

/** The stored data, by capability. `FakeServer` serves the `handlers` of each field. */
export class FakeResources {
  readonly accounts = new FakeAccounts();
  readonly operator = new FakeOperator();
  readonly store = new FakeStore();
  readonly files = new FakeFiles();
  readonly memorials = new FakeMemorials();
  readonly timeline = new FakeTimeline(this.memorials);
  readonly plaques = new FakePlaques();
  readonly cart = new FakeCart(this.plaques, this.memorials);
  readonly addresses = new FakeAddresses();
  readonly orders = new FakeOrders(this.cart, this.addresses);
  readonly media = new FakeMedia(this.memorials, this.files);
  readonly comments = new FakeComments(this.memorials);
  readonly invites = new FakeInvites(this.accounts, this.memorials);
  readonly reports = new FakeReports();
  readonly search = new FakeSearch(this.memorials);
  readonly deletion = new FakeDeletion(this.accounts, this.memorials);
  readonly exports = new FakeExports(this.files);
  readonly reminders = new FakeReminders(this.memorials);
  readonly transfers = new FakeTransfers(this.accounts, this.memorials);
  readonly usage = new FakeUsage(this.memorials);
}
