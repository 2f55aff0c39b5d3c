export { CoverageScreen as default } from '../../screens/partners/coverage-screen';
