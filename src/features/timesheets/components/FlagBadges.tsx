import { Badge, Row } from '@/components';

export function FlagBadges({ labels }: { labels: readonly string[] }) {
  if (labels.length === 0) return null;
  return (
    <Row gap="sm" canWrap>
      {labels.map((label) => (
        <Badge key={label} label={label} tone="warning" icon="alert-triangle" />
      ))}
    </Row>
  );
}
