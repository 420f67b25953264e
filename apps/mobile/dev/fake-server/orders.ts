import type { Schemas } from '../../src/infrastructure/api/types';
import type { FakeAddresses } from './addresses';
import type { FakeCart } from './cart';
import {
  createId,
  createPage,
  createTimestamp,
  requireItem,
  requireUser,
  type Handlers,
} from './handlers';

type Order = Schemas['OrderResponse'];

export const PAYMENT_PAGE_PATH = '/dev/payment';
const FIRST_ORDER_NUMBER = 10_001;
const FIELDS_BY_STATUS: Partial<Record<Order['status'], Partial<Order>>> = {
  paid: { cardLastDigits: '4242', canCancel: true },
  shipped: { trackingNumber: 'RM 4820 1937 5GB' },
  cancelled: { cancellationReason: 'buyer', refundStatus: 'pending' },
  payment_failed: { paymentFailureReason: 'declined' },
};

export class FakeOrders {
  readonly items: Order[] = [];
  /** The status that `confirm-payment` gives an unpaid order. */
  paymentResult: Order['status'] = 'paid';

  constructor(
    private readonly cart: FakeCart,
    private readonly addresses: FakeAddresses,
  ) {}

  /** Creates an unpaid order from the cart of the address's owner. */
  createOrder(addressId: string): Order {
    const { id, userId, isDefault, ...addressSnapshot } = requireItem(
      this.addresses.items,
      addressId,
    );
    const cart = this.cart.buildCart(userId, addressId);
    const order: Order = {
      id: createId(),
      number: FIRST_ORDER_NUMBER + this.items.length,
      userId,
      status: 'pending_payment',
      statusHistory: [{ status: 'pending_payment', at: createTimestamp() }],
      items: cart.items.map(({ product, memorial, ...item }) => ({
        ...product,
        ...item,
        productName: product.name,
        memorialName: memorial?.fullName ?? '',
        unitPriceCents: product.priceCents,
        proofSvg: item.proofSvg ?? '',
      })),
      addressSnapshot,
      subtotalCents: cart.subtotalCents,
      shippingCents: cart.shippingCents ?? 0,
      totalCents: cart.totalCents,
      currency: cart.currency ?? 'USD',
      paymentId: createId(),
      paymentUrl: PAYMENT_PAGE_PATH,
      cardLastDigits: null,
      paymentFailureReason: null,
      cancellationReason: null,
      refundStatus: null,
      trackingNumber: null,
      canCancel: false,
      createdAt: createTimestamp(),
    };
    this.items.unshift(order);
    return order;
  }

  changeStatus(order: Order, ...statuses: Order['status'][]): Order {
    for (const status of statuses) {
      order.statusHistory.push({ status, at: createTimestamp() });
      Object.assign(
        order,
        { status, paymentUrl: null, canCancel: false },
        FIELDS_BY_STATUS[status],
      );
      if (status === 'paid')
        this.cart.items = this.cart.items.filter(({ userId }) => userId !== order.userId);
    }
    return order;
  }

  readonly handlers: Handlers = {
    create_order: ({ body }) => this.createOrder(body.addressId),
    list_orders: ({ user }) =>
      createPage(this.items.filter(({ userId }) => userId === requireUser(user).id)),
    get_order: ({ path }) => requireItem(this.items, path.order_id),
    confirm_order_payment: ({ path }) => {
      const order = requireItem(this.items, path.order_id);
      const isUnchanged = order.status !== 'pending_payment' || order.status === this.paymentResult;
      return isUnchanged ? order : this.changeStatus(order, this.paymentResult);
    },
    cancel_order: ({ path }) =>
      this.changeStatus(requireItem(this.items, path.order_id), 'cancelled'),
  };
}
