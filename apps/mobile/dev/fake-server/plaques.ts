import type { Schemas } from '../../src/infrastructure/api/types';
import fixtures from './fixtures/plaques.json';
import { createPage, requireItem, type Handlers } from './handlers';

/** A product of the bundled catalogue, with the server's proof of its sample layout. */
type ProductFixture = Schemas['ProductResponse'] & { proofSvg: string };

export class FakePlaques {
  readonly products = fixtures as ProductFixture[];

  readonly handlers: Handlers = {
    list_products: () => createPage(this.products),
    // The requested lines take the positions of the sample's lines.
    compute_plaque_layout: ({ body: { productId, font, artworkId, engravingText } }) => {
      const { sampleLayout } = requireItem(this.products, productId);
      const texts = engravingText.split('\n');
      return {
        ...sampleLayout,
        artwork: artworkId ? sampleLayout.artwork : null,
        lines: sampleLayout.lines
          .slice(0, texts.length)
          .map((line, index) => ({ ...line, font, text: texts[index] ?? '' })),
      };
    },
  };
}
