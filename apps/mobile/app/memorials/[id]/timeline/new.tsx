export { default } from '../../../../src/features/timeline/timeline-event-screen';
