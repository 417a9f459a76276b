import type { PermissionStatus } from '@/device';

/** `undetermined` becomes `promptAnswer` at the first request, as with a system prompt. */
export function createFakePermission(initialStatus: PermissionStatus) {
  let status = initialStatus;
  let promptAnswer: PermissionStatus = 'granted';

  return {
    async getStatus() {
      return status;
    },
    async requestStatus() {
      if (status === 'undetermined') {
        status = promptAnswer;
      }
      return status;
    },
    setStatus(
      nextStatus: PermissionStatus,
      nextPromptAnswer: PermissionStatus = 'granted',
    ) {
      status = nextStatus;
      promptAnswer = nextPromptAnswer;
    },
  };
}
