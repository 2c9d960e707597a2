{% extends "base.html" %}
{% block title %}Delete your account?{% endblock %}
{% block content %}
  <p>This erases {{ email }} for good, with its trades, plans, reports, images, credits and broker keys.</p>
  <p>It doesn’t cancel Pro. Cancel that in the App Store or Google Play.</p>
  <a class="button secondary" href="/web/export">Export everything first</a>
  <form method="post" action="/web/delete"><button class="danger">Delete for good</button></form>
  <a href="/web/account">Keep my account</a>
{% endblock %}
