import { FakeAccounts } from './accounts';
import { FakeCart } from './cart';
import { FakeFiles } from './files';
import { FakeMedia } from './media';
import { FakeMemorials } from './memorials';
import { FakeOperator } from './operator';
import { FakeStore } from './store';
import { FakePlaques } from './plaques';
import { FakeSearch } from './search';
import { FakeTimeline } from './timeline';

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
  readonly media = new FakeMedia(this.memorials, this.files);
  readonly search = new FakeSearch(this.memorials);
}
