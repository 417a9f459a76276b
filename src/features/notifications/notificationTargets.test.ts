import { features } from '@/navigation/features';

import openApi from '../../../server/openapi.json';

const serverKinds =
  openApi.components.schemas.Notification.properties.kind.enum;
const targets = features.flatMap(
  ({ notificationTargets = [] }) => notificationTargets,
);

test.each(serverKinds)('the notification kind %s has one target', (kind) => {
  expect(targets.filter(({ kinds }) => kinds.includes(kind))).toHaveLength(1);
});
