export { default } from '../../../src/features/shop/edit-cart-item-screen';
