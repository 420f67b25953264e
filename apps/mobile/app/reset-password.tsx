export { default } from '../src/features/accounts/reset-password-screen';
