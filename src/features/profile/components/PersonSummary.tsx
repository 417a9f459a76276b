import type { ReactNode } from 'react';

import {
  Avatar,
  Badge,
  Card,
  Row,
  Stack,
  Text,
  type BadgeProps,
} from '@/components';
import { joinDetails } from '@/formatting';

interface PersonSummaryProps {
  person: { name: string; roleName: string; orgName: string };
  badge?: BadgeProps;
  /** The rest of the card. */
  children?: ReactNode;
}

export function PersonSummary({ person, badge, children }: PersonSummaryProps) {
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={person.name} size={64} />
        <Stack gap="xs" align="flex-start" isFlexible>
          <Text role="heading" variant="section">
            {person.name}
          </Text>
          <Text color="secondary">
            {joinDetails(person.roleName, person.orgName)}
          </Text>
          {badge && <Badge {...badge} />}
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
