export { SearchesScreen as default } from '../../../features/saved-searches/searches-screen';
