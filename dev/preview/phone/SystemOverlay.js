import {useEffect, useState, useSyncExternalStore} from 'react';

const SIGNAL_PATH = 'M4 14h4v5H4zm6-4h4v9h-4zm6-5h4v14h-4z';
const AIRPLANE_PATH =
  'M21 16v-2l-8-5V3.5a1.5 1.5 0 0 0-3 0V9l-8 5v2l8-2.5V19l-2 1.5V22l3.5-1 3.5 1v-1.5L13 19v-5.5z';
const BATTERY_PATH = 'M10 3h4v2h3v16H7V5h3z';

function StatusIcon({path}) {
  return (
    <svg viewBox="0 0 24 24">
      <path d={path} />
    </svg>
  );
}

/** The parts of the screen that the operating system draws. */
export function SystemOverlay({services: {network, notifications}}) {
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  const displayedNotifications = useSyncExternalStore(
    notifications.onDisplayChange,
    notifications.getDisplayed,
  );

  return (
    <>
      <div className="status-bar" aria-hidden>
        <time>9:41</time>
        <StatusIcon path={isOnline ? SIGNAL_PATH : AIRPLANE_PATH} />
        <StatusIcon path={BATTERY_PATH} />
      </div>
      <div className="notifications">
        {displayedNotifications.map(notification => (
          <div key={notification.id} className="notification">
            <button
              onClick={() => notifications.pressNotification(notification)}>
              <strong>{notification.title}</strong>
              {notification.body}
            </button>
            <button
              aria-label="Dismiss notification"
              onClick={() => notifications.cancelNotification(notification.id)}>
              ×
            </button>
          </div>
        ))}
      </div>
      <div className="home-indicator" />
    </>
  );
}
