export { default } from '../../../src/features/cart/cart-proof-screen';
