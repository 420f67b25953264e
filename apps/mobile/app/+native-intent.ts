export { ignorePaymentReturnLink as redirectSystemPath } from '../src/features/checkout/payment-page';
