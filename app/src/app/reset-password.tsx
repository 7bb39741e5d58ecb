export { ResetPasswordScreen as default } from '../features/accounts/choose-password-screen';
