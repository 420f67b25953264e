export { default } from '../../../src/features/reminders/reminders-screen';
