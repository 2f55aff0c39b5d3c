export { NewPlanScreen as default } from '../../screens/disposal-plans/form/new-plan-screen';
