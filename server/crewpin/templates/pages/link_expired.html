{% extends "pages/layout.html" %}
{% block title %}This link no longer works{% endblock %}
{% block content %}
<p>It has expired or has already been used.</p>
<p>For a new one, open the Crewpin app and tap “Forgot password” on the sign-in screen.</p>
{% endblock %}
