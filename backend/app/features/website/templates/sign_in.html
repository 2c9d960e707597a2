{% extends "base.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
  <p>Use the same account as in the app.</p>
  <form method="post" action="/web/sign-in">
    <label>Email <input name="email" type="email" autocomplete="username" value="{{ email }}" required></label>
    <label>Password <input name="password" type="password" autocomplete="current-password" required></label>
    <button>Sign in</button>
  </form>
  {% if has_apple %}<a class="button apple" href="/web/apple">Sign in with Apple</a>{% endif %}
  <a href="/web/forgot-password">Forgot password?</a>
{% endblock %}
