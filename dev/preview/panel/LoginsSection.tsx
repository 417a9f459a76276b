import logins from '@dev/logins.json';

function CopyButton({ text }: { text: string }) {
  return (
    <button
      className="panel-link"
      title={`Copy ${text}`}
      onClick={() => navigator.clipboard.writeText(text)}
    >
      {text}
    </button>
  );
}

export function LoginsSection() {
  return (
    <section>
      <h2>Test logins (click to copy)</h2>
      {Object.entries(logins).map(([role, login]) => (
        <div key={role} className="panel-item">
          <strong>
            {login.name}{' '}
            <small>
              {role} · {login.face}
            </small>
          </strong>
          <CopyButton text={login.email} />
          <CopyButton text={login.password} />
          <CopyButton text={login.phone} />
        </div>
      ))}
    </section>
  );
}
