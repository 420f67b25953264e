import { createPage, type Handlers } from './handlers';
import type { FakeMemorials } from './memorials';

export class FakeSearch {
  constructor(private readonly memorials: FakeMemorials) {}

  readonly handlers: Handlers = {
    search_memorials: ({ query: { name = '', birthYear = '', deathYear = '' } }) =>
      createPage(
        this.memorials.items.filter(
          (memorial) =>
            memorial.visibility === 'public' &&
            !memorial.deletedAt &&
            memorial.fullName.toLowerCase().includes(name.toLowerCase()) &&
            memorial.birthDate.startsWith(birthYear) &&
            memorial.passingDate.startsWith(deathYear),
        ),
      ),
  };
}
