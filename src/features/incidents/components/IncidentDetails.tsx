import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Badge,
  Banner,
  Card,
  IconText,
  ListGroup,
  ListRow,
  Row,
  Text,
  Timeline,
  Touchable,
} from '@/components';
import { StoredImage } from '@/features/files/components/PrivateImage';
import { formatDateTime } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import type { Incident } from '@/services/api/generated';

import { SEVERITY_STYLES } from '../severity';
import { PhotoGrid } from './PhotoGrid';
import { SeverityBadge } from './SeverityBadge';

interface IncidentProps {
  incident: Incident;
}

export function IncidentDetails({ incident }: IncidentProps) {
  const { t } = useTranslation('incidents');
  const user = useCurrentUser();
  const { severity, status, subjectUserId, subjectUserName } = incident;
  const isOpen = status === 'open';
  const isHiddenFromSubject =
    subjectUserId !== user.id && subjectUserId !== incident.reporterId;

  return (
    <>
      <Card accent={isOpen ? SEVERITY_STYLES[severity].tone : 'success'}>
        <Row gap="sm" canWrap>
          <SeverityBadge severity={severity} />
          <Badge
            label={t(`status.${status}`)}
            tone={isOpen ? 'neutral' : 'success'}
          />
        </Row>
        <Text variant="bodyLarge" selectable>
          {incident.description}
        </Text>
      </Card>
      {incident.resolution && (
        <Banner
          tone="success"
          title={t('resolve.label')}
          message={incident.resolution}
        />
      )}
      {incident.photoRefs.length > 0 && <IncidentPhotos incident={incident} />}
      {subjectUserName && (
        <ListGroup>
          <ListRow
            leading={<Avatar name={subjectUserName} />}
            title={subjectUserName}
            subtitle={t('detail.subject')}
          />
        </ListGroup>
      )}
      <IncidentHistory incident={incident} />
      {subjectUserName && isHiddenFromSubject && (
        <IconText icon="eye-off" variant="detail" color="secondary">
          {t('detail.hiddenFrom', { name: subjectUserName })}
        </IconText>
      )}
    </>
  );
}

function IncidentPhotos({ incident: { eventName, photoRefs } }: IncidentProps) {
  const { t } = useTranslation('incidents');
  const openViewer = (initialIndex: number) =>
    openScreen('ImageViewer', {
      title: eventName,
      fileIds: photoRefs,
      initialIndex,
    });
  return (
    <PhotoGrid
      columnCount={Math.min(photoRefs.length, 3)}
      aspectRatio={photoRefs.length === 1 ? 8 / 5 : 1}
    >
      {photoRefs.map((fileId, index) => {
        const label = t('photo', { position: index + 1 });
        return (
          <Touchable
            key={fileId}
            aria-label={label}
            onPress={() => openViewer(index)}
            style={styles.photo}
          >
            <StoredImage fileId={fileId} label={label} />
          </Touchable>
        );
      })}
    </PhotoGrid>
  );
}

function IncidentHistory({ incident }: IncidentProps) {
  const { t } = useTranslation('incidents');
  const { timeZone, createdAt, resolvedAt, resolvedByName } = incident;
  return (
    <Timeline
      entries={[
        {
          id: 'reported',
          icon: 'flag',
          tone: 'primary',
          title: t('detail.reportedBy', { name: incident.reporterName }),
          time: formatDateTime(createdAt, timeZone),
        },
        resolvedAt
          ? {
              id: 'resolved',
              icon: 'check',
              tone: 'success',
              title: t('detail.resolvedBy', { name: resolvedByName }),
              time: formatDateTime(resolvedAt, timeZone),
            }
          : {
              id: 'open',
              icon: 'clock',
              tone: 'neutral',
              title: t('detail.unresolved'),
            },
      ]}
    />
  );
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
