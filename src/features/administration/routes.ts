export {};

declare module '@/navigation/routes' {
  interface RootParamList {
    User: { userId: string };
  }
}
