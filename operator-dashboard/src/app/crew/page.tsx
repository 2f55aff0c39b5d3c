export { CrewScreen as default } from '../../screens/crew/crew-screen';
