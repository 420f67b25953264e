export { default } from '../../../src/features/shop/memorial-shop-screen';
