.preview {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}
.preview-wide {
  justify-content: safe center;
  align-items: center;
  gap: 40px;
  padding: 0 32px;
  background: light-dark(#e5e7eb, #030712);
  color-scheme: light dark;
  overflow-x: auto;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
}
.preview-wide .phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border-radius: 46px;
  box-shadow:
    0 0 0 9px #111827,
    0 0 0 11px #4b5563,
    0 24px 60px rgb(0 0 0 / 35%);
}
/* The app draws its own focus states, as it does on a phone. */
.phone input,
.phone textarea {
  outline: none;
}
.phone * {
  scrollbar-width: none;
}

/* The difference blend makes the bars dark on a light screen, and light on a dark one. */
.status-bar,
.home-indicator {
  position: absolute;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}
.status-bar {
  inset: 0 0 auto;
  display: flex;
  justify-content: space-between;
  align-items: center;
  height: 47px;
  padding: 0 26px 0 32px;
  font:
    15px Inter_600SemiBold,
    system-ui;
}
.status-bar::before {
  content: attr(data-time);
}
.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.date-time-picker {
  position: relative;
  display: grid;
}
.date-time-picker > input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.map {
  position: absolute;
  inset: 0;
  overflow: clip;
  isolation: isolate;
  user-select: none;
}
.map-interactive {
  cursor: grab;
  touch-action: none;
}
.map-marker {
  position: absolute;
  display: flex;
  width: max-content;
  transform: translate(-50%, -50%);
}
.map-marker[role='button'] {
  cursor: pointer;
}

.web-page {
  flex: 1;
  padding: 20px;
  overflow: hidden;
  background: #fff;
  font:
    14px Inter_400Regular,
    system-ui;
}
.web-page-banner {
  display: grid;
  gap: 8px;
  margin-bottom: 24px;
  padding: 48px 20px 20px;
  border-radius: 12px;
  background: #1e3a8a;
  color: #fff;
  overflow-wrap: anywhere;
}
.web-page-banner strong {
  font:
    22px Inter_700Bold,
    system-ui;
}
.web-page-line {
  height: 12px;
  margin-bottom: 14px;
  border-radius: 6px;
  background: #e5e7eb;
}
