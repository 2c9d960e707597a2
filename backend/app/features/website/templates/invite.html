{% extends "base.html" %}
{% block title %}Get {{ credit_count }} free chart reports{% endblock %}
{% block content %}
  <p>A friend invited you to Evenkeel, the app that helps you keep to your trading plan.</p>
  <p>Sign up with this code and verify your email. You each get {{ credit_count }} reports.</p>
  <div class="code">{{ invite_code }}</div>
  <a class="button" href="evenkeel://sign-up?inviteCode={{ invite_code }}">Open in Evenkeel</a>
  <p>No app yet? Install Evenkeel from the App Store or Google Play, then come back to this page.</p>
{% endblock %}
