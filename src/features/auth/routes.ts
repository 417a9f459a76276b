export {};

declare module '@/navigation/routes' {
  interface RootParamList {
    Login: undefined;
    LoginCode: { phone: string };
    ForgotPassword: { email: string };
    FaceConsent: undefined;
    FaceEnrolment: undefined;
    FaceVerification: undefined;
  }
}
