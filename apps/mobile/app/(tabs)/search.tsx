export { default } from '../../src/features/search/search-screen';
