{% extends "pages/layout.html" %}
{% block title %}Password saved{% endblock %}
{% block content %}
<p>Open the Crewpin app on your phone and sign in with {{ email }} and your new password.</p>
{% if app_store_url %}<a class="store-link" href="{{ app_store_url }}">Get Crewpin for iPhone</a>{% endif %}
{% if play_store_url %}<a class="store-link" href="{{ play_store_url }}">Get Crewpin for Android</a>{% endif %}
{% endblock %}
