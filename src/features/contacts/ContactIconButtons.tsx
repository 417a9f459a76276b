import { Row } from '@/components';
import { useFeatureEntries } from '@/hooks/useFeatureEntries';

import { CallButton } from './CallButton';
import type { Contact } from './contact';

/** The call button and each feature's contact action, for the end of a row. */
export function ContactIconButtons({
  userId,
  name,
  phone,
  canMessage = true,
}: Contact & { canMessage?: boolean }) {
  const contactActions = useFeatureEntries('contactActions');
  return (
    <Row gap="sm">
      {phone !== null && <CallButton name={name} phone={phone} />}
      {canMessage &&
        contactActions.map(({ id, component: ContactAction }) => (
          <ContactAction key={id} userId={userId} name={name} />
        ))}
    </Row>
  );
}
