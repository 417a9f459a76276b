:root {
  color-scheme: light dark;
  --page: #f9fafb;
  --card: #ffffff;
  --border: #e5e7eb;
  --text: #111827;
  --secondary-text: #6b7280;
  --link: #2563eb;
  --danger: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #111827;
    --card: #1f2937;
    --border: #374151;
    --text: #f9fafb;
    --secondary-text: #9ca3af;
    --link: #60a5fa;
    --danger: #fca5a5;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

main {
  max-width: 440px;
  margin: auto;
  padding: 48px 20px;
}

header {
  margin-bottom: 24px;
  text-align: center;
}

.brand {
  color: var(--link);
  font-size: 1.75rem;
  font-weight: 700;
}

section {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}

section p {
  margin-top: 8px;
  color: var(--secondary-text);
}

label {
  display: block;
  margin: 20px 0 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border-radius: 12px;
  font: inherit;
}

input {
  border: 1px solid var(--secondary-text);
  background: var(--page);
  color: inherit;
}

input[readonly] {
  border-color: var(--border);
  color: var(--secondary-text);
}

input[aria-invalid='true'] {
  border-color: var(--danger);
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

.hint {
  font-size: 0.875rem;
}

.hint[role='alert'] {
  color: var(--danger);
}

button {
  margin-top: 24px;
  border: 0;
  background: #2563eb;
  color: #ffffff;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  background: #1d4ed8;
}

.store-link {
  display: block;
  margin-top: 16px;
  padding: 13px 16px;
  border: 1px solid var(--link);
  border-radius: 12px;
  color: var(--link);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
