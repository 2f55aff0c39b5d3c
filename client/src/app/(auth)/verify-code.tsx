export { VerifyCodeScreen as default } from '../../screens/auth/verify-code-screen';
