export { default } from '../../../src/features/ownership/ownership-screen';
