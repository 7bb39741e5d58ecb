export { SingleSignOnScreen as default } from '../features/accounts/single-sign-on-screen';
