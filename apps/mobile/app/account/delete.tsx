export { default } from '../../src/features/deletion/delete-account-screen';
