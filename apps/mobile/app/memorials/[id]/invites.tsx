export { default } from '../../../src/features/invites/invites-screen';
