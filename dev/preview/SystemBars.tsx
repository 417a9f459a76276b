import { usePolledValue } from './usePolledValue';

const formatCurrentTime = () => new Date().toTimeString().slice(0, 5);

/** The time is CSS content, so that text queries in tests find only the app's text. */
export function SystemBars() {
  const time = usePolledValue(formatCurrentTime);

  return (
    <>
      <div className="status-bar" data-time={time} aria-hidden>
        <svg width="50" height="12" fill="currentColor">
          <path d="M0 8h3v4H0zM4.5 5.5h3V12h-3zM9 3h3v9H9zM13.5 0h3v12h-3zM27 2.5h16v7H27zM47.5 4H49v4h-1.5z" />
          <rect
            x="25"
            y="0.5"
            width="21"
            height="11"
            rx="3"
            fill="none"
            stroke="currentColor"
          />
        </svg>
      </div>
      <div className="home-indicator" />
    </>
  );
}
