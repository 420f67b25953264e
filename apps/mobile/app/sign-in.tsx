export { default } from '../src/features/accounts/sign-in-screen';
