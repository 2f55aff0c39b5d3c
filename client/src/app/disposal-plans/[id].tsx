export { PlanScreen as default } from '../../screens/disposal-plans/detail/plan-screen';
