export { MyReportsScreen as default } from '../../src/components/my-reports/MyReportsScreen';
