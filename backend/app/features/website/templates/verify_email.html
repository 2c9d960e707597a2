{% extends "base.html" %}
{% block title %}Verify your email{% endblock %}
{% block content %}
  <p>Enter the code that we sent to {{ email }}.</p>
  <form method="post" action="/web/verify-email">
    <label>Code <input name="code" inputmode="numeric" autocomplete="one-time-code" required></label>
    <button>Verify</button>
  </form>
  <form method="post" action="/web/verification-request"><button class="secondary">Send a new code</button></form>
{% endblock %}
