import { useWrite } from '@/hooks/useWrite';
import { openScreen } from '@/navigation/navigationRef';
import { useCreateThreadMutation } from '@/services/api/generated';

function openChat(threadId: string): void {
  openScreen('Chat', { threadId });
}

/** `run(userId)` opens the direct thread with that person, and creates it if necessary. */
export function useDirectChat(
  onThreadReady: (threadId: string) => void = openChat,
) {
  const [createThread] = useCreateThreadMutation();
  return useWrite(
    (userId: string) =>
      createThread({
        threadCreate: { type: 'direct', memberIds: [userId] },
      }).unwrap(),
    { onSuccess: (thread) => onThreadReady(thread.id) },
  );
}
