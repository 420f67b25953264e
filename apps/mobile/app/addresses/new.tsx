export { default } from '../../src/features/addresses/address-editor-screen';
