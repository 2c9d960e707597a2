{% extends "base.html" %}
{% block title %}Choose a new password{% endblock %}
{% block content %}
  <p>If {{ email }} has an account, we’ve sent it a code. A new password signs you out everywhere else.</p>
  <form method="post" action="/web/reset-password">
    <input name="email" type="hidden" value="{{ email }}">
    <label>Code <input name="code" inputmode="numeric" autocomplete="one-time-code" required></label>
    <label>
      New password (8 characters or more)
      <input name="newPassword" type="password" autocomplete="new-password" minlength="8" maxlength="256" required>
    </label>
    <button>Save password</button>
  </form>
  <a href="/web/forgot-password">Send a new code</a>
{% endblock %}
