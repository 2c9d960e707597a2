{% extends "base.html" %}
{% block title %}Your account is deleted{% endblock %}
{% block content %}
  <p>Your trades, plans, reports, images and broker keys have been erased.</p>
{% endblock %}
