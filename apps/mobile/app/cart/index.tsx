export { default } from '../../src/features/cart/cart-screen';
