export {};

declare module '@/navigation/routes' {
  interface RootParamList {
    Profile: undefined;
    PersonalDetails: undefined;
    ChangePassword: undefined;
    Privacy: undefined;
  }
}
