export { default } from '../../src/features/orders/orders-screen';
