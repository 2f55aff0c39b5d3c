export { SuggestionsScreen as default } from '../../screens/dictionary/suggestions-screen';
