export { default } from '../../src/application/invite-link-screen';
