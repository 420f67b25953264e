export { default } from '../src/features/checkout/checkout-screen';
