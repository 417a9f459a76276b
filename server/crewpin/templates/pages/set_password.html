{% extends "pages/layout.html" %}
{% block title %}Set your password{% endblock %}
{% block content %}
<p>You'll use it to sign in to {{ agency_name }}.</p>
<form method="post" action="password-form">
  <input type="hidden" name="token" value="{{ token }}" />

  <label for="email">Email</label>
  <input id="email" type="email" autocomplete="username" value="{{ email }}" readonly />

  <label for="password">New password</label>
  <input id="password" name="password" type="password" autocomplete="new-password" minlength="{{ min_length }}"
    required aria-describedby="password-hint" {% if errors.password %}aria-invalid="true"{% endif %} />
  <p id="password-hint" class="hint" {% if errors.password %}role="alert"{% endif %}>
    {{ errors.password or "At least %d characters. Three unrelated words work well." % min_length }}
  </p>

  <label for="confirmation">Repeat password</label>
  <input id="confirmation" name="confirmation" type="password" autocomplete="new-password" required
    {% if errors.confirmation %}aria-invalid="true" aria-describedby="confirmation-hint"{% endif %} />
  {% if errors.confirmation %}<p id="confirmation-hint" class="hint" role="alert">{{ errors.confirmation }}</p>{% endif %}

  <button type="submit">Save password</button>
</form>
{% endblock %}
