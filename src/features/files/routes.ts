export {};

declare module '@/navigation/routes' {
  interface RootParamList {
    ImageViewer: { title: string; fileIds: string[]; initialIndex?: number };
  }
}
