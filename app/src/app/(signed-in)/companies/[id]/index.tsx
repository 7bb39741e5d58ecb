export { CompanyScreen as default } from '../../../../features/companies/company-screen';
