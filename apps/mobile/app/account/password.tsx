export { default } from '../../src/features/accounts/change-password-screen';
