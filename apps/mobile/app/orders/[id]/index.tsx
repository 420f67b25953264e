export { default } from '../../../src/features/orders/order-screen';
