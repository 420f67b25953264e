import type { Schemas } from '../../src/infrastructure/api/types';
import { createId, requireItem, requireUser, type Handlers } from './handlers';
import type { FakeMemorials } from './memorials';
import type { FakePlaques } from './plaques';

type CartItem = Schemas['CartItemResponse'];
type StoredCartItem = Pick<
  CartItem,
  keyof Schemas['CartItemCreate'] | 'id' | 'userId' | 'notices' | 'problem'
>;

const SHIPPING_CENTS = 900;

export class FakeCart {
  items: StoredCartItem[] = [];
  orderingAvailable = true;

  constructor(
    private readonly plaques: FakePlaques,
    private readonly memorials: FakeMemorials,
  ) {}

  createItem(
    fields: Partial<StoredCartItem> & Pick<StoredCartItem, 'userId' | 'memorialId'>,
  ): StoredCartItem {
    const item: StoredCartItem = {
      id: createId(),
      productId: 'brass-150x100',
      font: 'roman',
      artworkId: 'sprig',
      engravingText: 'Ada Quill\n1938 – 2024\nForever loved',
      quantity: 1,
      notices: [],
      problem: null,
      ...fields,
    };
    this.items.push(item);
    return item;
  }

  buildCart(userId: string, addressId: string | null = null): Schemas['CartResponse'] {
    const items = this.items
      .filter((item) => item.userId === userId)
      .map((item) => this.buildItem(item));
    const subtotalCents = items.reduce((sum, item) => sum + item.totalCents, 0);
    const shippingCents = addressId ? SHIPPING_CENTS : null;
    return {
      items,
      itemCount: items.reduce((sum, item) => sum + item.quantity, 0),
      subtotalCents,
      addressId,
      shippingCents,
      totalCents: subtotalCents + (shippingCents ?? 0),
      currency: items[0]?.product.currency ?? null,
      orderingAvailable: this.orderingAvailable,
    };
  }

  private buildItem(item: StoredCartItem): CartItem {
    const { proofSvg, artworks, sampleLayout, ...product } = requireItem(
      this.plaques.products,
      item.productId,
    );
    return {
      ...item,
      product,
      memorial: this.memorials.items.find(({ id }) => id === item.memorialId) ?? null,
      fontName: item.font.replace(/^./, (initial) => initial.toUpperCase()),
      artworkName: artworks.find(({ id }) => id === item.artworkId)?.name ?? null,
      totalCents: product.priceCents * item.quantity,
      proofSvg: item.problem ? null : proofSvg,
      previewUrl: `/cart/items/${item.id}/proof.svg`,
    };
  }

  readonly handlers: Handlers = {
    get_cart: ({ query, user }) => this.buildCart(requireUser(user).id, query.addressId),
    add_cart_item: ({ body, user }) =>
      this.buildItem(this.createItem({ ...body, userId: requireUser(user).id })),
    update_cart_item: ({ path, body }) =>
      this.buildItem(Object.assign(requireItem(this.items, path.item_id), body)),
    delete_cart_item: ({ path }) => {
      this.items = this.items.filter(({ id }) => id !== path.item_id);
    },
  };
}
