export { default } from '../../src/features/accounts/profile-screen';
