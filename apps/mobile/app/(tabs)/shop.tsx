export { default } from '../../src/features/shop/shop-screen';
