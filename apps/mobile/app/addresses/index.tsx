export { default } from '../../src/features/addresses/addresses-screen';
