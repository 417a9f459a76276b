export {};

declare module '@/navigation/routes' {
  interface RootParamList {
    OfflineQueue: undefined;
  }
}
