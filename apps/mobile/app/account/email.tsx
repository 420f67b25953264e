export { default } from '../../src/features/accounts/change-email-screen';
