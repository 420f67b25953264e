export { default } from '../../src/application/account/account-screen';
