export {};

declare module '@/navigation/routes' {
  interface RootParamList {
    /** A team thread has the id of its event. `draft` prefills the composer. */
    Chat: { threadId: string; draft?: string };
    NewMessage: undefined;
    ThreadMembers: { threadId: string };
  }
}
