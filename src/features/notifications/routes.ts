export {};

declare module '@/navigation/routes' {
  interface RootParamList {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}
