{% extends "base.html" %}
{% block title %}That didn’t work{% endblock %}
{% block content %}
  <a class="button secondary" href="/">Go to your account</a>
{% endblock %}
