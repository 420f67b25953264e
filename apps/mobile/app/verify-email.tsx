export { default } from '../src/features/accounts/verify-email-screen';
