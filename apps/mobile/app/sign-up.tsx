export { default } from '../src/features/accounts/sign-up-screen';
