export { default } from '../../src/features/shop/product-screen';
