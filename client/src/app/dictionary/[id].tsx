export { EntryScreen as default } from '../../screens/dictionary/entry-screen';
