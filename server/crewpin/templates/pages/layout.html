<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{ self.title() }} · Crewpin</title>
    <style>{% include "pages/page.css" %}</style>
  </head>
  <body>
    <main>
      <header>
        <svg viewBox="0 0 64 64" width="64" height="64" aria-hidden="true">
          <rect width="64" height="64" rx="16" fill="#2563eb" />
          <path d="M32 12a16 16 0 0 0-16 16c0 12 16 25 16 25s16-13 16-25a16 16 0 0 0-16-16z" fill="#fff" />
          <path d="m25 28 5 5 9-10" fill="none" stroke="#2563eb" stroke-width="4" stroke-linecap="round"
            stroke-linejoin="round" />
        </svg>
        <p class="brand">Crewpin</p>
      </header>
      <section>
        <h1>{% block title %}{% endblock %}</h1>
        {% block content %}{% endblock %}
      </section>
    </main>
  </body>
</html>
