{% extends "pages/layout.html" %}
{% block title %}Password saved{% endblock %}
{% block content %}
<p>Open the Crewpin app on your phone and sign in with {{ email }} and your new password.</p>
{% endblock %}
