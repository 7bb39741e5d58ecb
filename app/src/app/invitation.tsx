export { InvitationScreen as default } from '../features/accounts/choose-password-screen';
