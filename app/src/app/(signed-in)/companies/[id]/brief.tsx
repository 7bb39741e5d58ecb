export { BriefScreen as default } from '../../../../features/companies/brief-screen';
