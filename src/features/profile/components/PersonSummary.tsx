import type { ReactNode } from 'react';

import { Avatar, Stack, Text } from '@/components';
import { joinDetails } from '@/formatting';

interface PersonSummaryProps {
  person: { name: string; roleName: string; orgName: string };
  children?: ReactNode;
}

export function PersonSummary({ person, children }: PersonSummaryProps) {
  return (
    <Stack align="center">
      <Avatar name={person.name} size={80} />
      <Stack gap="xs">
        <Text role="heading" variant="title" align="center">
          {person.name}
        </Text>
        <Text color="secondary" align="center">
          {joinDetails(person.roleName, person.orgName)}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}
