import { useCallback } from 'react';

import type { PreviewControls } from '../previewControls';
import { usePolledValue } from '../usePolledValue';

export function NotificationsSection({
  controls,
}: {
  controls: PreviewControls;
}) {
  const { notice, notifications, lastOpenedUrl } = usePolledValue(
    useCallback(
      () => ({
        notice: controls.getTrackingNotice(),
        notifications: controls.getLocalNotifications(),
        lastOpenedUrl: controls.getOpenedUrls().at(-1),
      }),
      [controls],
    ),
  );

  return (
    <section>
      <h2>Notifications on the phone</h2>
      {notice && (
        <div className="panel-item">
          <strong>
            {notice.title} <small>ongoing</small>
          </strong>
          <p>{notice.body}</p>
        </div>
      )}
      {notifications.map(({ id, title, body, data, triggerAtMs }) => (
        <div key={id} className="panel-item">
          <strong>
            {title}{' '}
            <small>
              {triggerAtMs && new Date(triggerAtMs).toLocaleString()}
            </small>
          </strong>
          <p>{body}</p>
          <button
            className="panel-link"
            onClick={() => controls.tapNotification(data)}
          >
            Tap
          </button>
        </div>
      ))}
      {!notice && notifications.length === 0 && <p>None shown or scheduled.</p>}
      {lastOpenedUrl && <p>Last opened outside the app: {lastOpenedUrl}</p>}
    </section>
  );
}
