export { default } from '../../../src/features/orders/order-proof-screen';
