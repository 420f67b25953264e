export { default } from '../../../src/features/comments/moderation-screen';
