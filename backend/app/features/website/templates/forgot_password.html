{% extends "base.html" %}
{% block title %}Reset your password{% endblock %}
{% block content %}
  <p>We’ll email you a code.</p>
  <form method="post" action="/web/forgot-password">
    <label>Email <input name="email" type="email" autocomplete="username" required></label>
    <button>Send code</button>
  </form>
{% endblock %}
