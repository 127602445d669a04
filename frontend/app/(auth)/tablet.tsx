export { SignInTabletScreen as default } from '../../screens/auth/SignInTabletScreen';
