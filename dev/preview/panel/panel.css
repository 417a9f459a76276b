.panel {
  --card: light-dark(#fff, #1f2937);
  --muted: light-dark(#f3f4f6, #374151);
  --text: light-dark(#111827, #f9fafb);
  --secondary: light-dark(#4b5563, #d1d5db);
  --link: light-dark(#2563eb, #60a5fa);
  display: flex;
  flex: 0 1 740px;
  flex-wrap: wrap;
  align-content: flex-start;
  gap: 12px;
  box-sizing: border-box;
  min-width: 340px;
  height: min(892px, 100vh);
  padding: 16px 0;
  overflow-y: auto;
  color: var(--text);
  font:
    13px/1.4 Inter_400Regular,
    system-ui;
}
.panel header {
  width: 100%;
}
.panel h1 {
  margin: 0;
  font:
    22px/1.4 Inter_700Bold,
    system-ui;
}
.panel h2,
.panel strong {
  margin: 0;
  font:
    13px/1.4 Inter_600SemiBold,
    system-ui;
}
.panel p {
  margin: 0;
  color: var(--secondary);
  overflow-wrap: anywhere;
}
.panel small {
  color: var(--secondary);
  font:
    12px Inter_400Regular,
    system-ui;
}
.panel section {
  display: grid;
  gap: 8px;
  padding: 14px;
  border-radius: 12px;
  background: var(--card);
}
.panel button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel a,
.panel .panel-link {
  padding: 0;
  color: var(--link);
}
.panel-column {
  display: grid;
  flex: 1 1 340px;
  align-content: start;
  gap: 12px;
}
.panel-row {
  display: grid;
  grid-template-columns: 92px 1fr;
  align-items: center;
  color: var(--secondary);
}
.panel-row input {
  accent-color: #2563eb;
}
.panel-choice {
  display: flex;
  padding: 2px;
  border-radius: 8px;
  background: var(--muted);
}
.panel-choice button {
  flex: auto;
  padding: 5px 6px;
  border-radius: 6px;
  white-space: nowrap;
}
.panel-choice button[aria-pressed='true'] {
  background: #2563eb;
  color: #fff;
}
.panel-actions {
  display: flex;
  gap: 8px;
}
.panel-actions button {
  flex: 1;
  padding: 8px;
  border-radius: 8px;
  background: var(--muted);
}
.panel-item {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 12px;
  padding-top: 8px;
  border-top: 1px solid var(--muted);
}
.panel-item strong,
.panel-item p {
  width: 100%;
}
