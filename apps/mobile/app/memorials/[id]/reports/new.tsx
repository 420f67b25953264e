export { default } from '../../../../src/features/reports/report-screen';
