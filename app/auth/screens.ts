import { useIsSignedOut } from '../navigation/conditions';
import { PasswordResetScreen } from './PasswordResetScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { VerifyEmailScreen } from './VerifyEmailScreen';

export const authScreens = {
  SignIn: { screen: SignInScreen, if: useIsSignedOut, linking: 'sign-in' },
  SignUp: { screen: SignUpScreen, if: useIsSignedOut, linking: 'sign-up' },
  PasswordReset: { screen: PasswordResetScreen, if: useIsSignedOut, linking: 'reset-password' },
};

export const verifyEmailScreens = {
  VerifyEmail: { screen: VerifyEmailScreen, linking: 'verify-email/:token' },
};
