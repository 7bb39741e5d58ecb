export { SavedSearchScreen as default } from '../../../features/saved-searches/saved-search-screen';
