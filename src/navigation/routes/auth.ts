import { RegisterScreen } from '@/screens/auth/register-screen';
import { ResetPasswordScreen } from '@/screens/auth/reset-password-screen';
import { ServerAddressScreen } from '@/screens/auth/server-address-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';

export const authRoutes = {
  SignIn: { screen: SignInScreen, linking: 'sign-in' },
  Register: { screen: RegisterScreen, linking: 'register' },
  ResetPassword: { screen: ResetPasswordScreen, linking: 'reset-password' },
  ServerAddress: { screen: ServerAddressScreen, linking: 'server' },
};
