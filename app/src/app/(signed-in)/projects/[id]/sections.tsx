export { SectionsScreen as default } from '../../../../features/standing/sections-screen';
