export { default } from '../src/application/not-found-screen';
