{% extends "base.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
  <h2>The service</h2>
  <p>Evenkeel is a planning and journaling tool for adults. It gives no financial advice and cannot place trades or
    move money. Your trading decisions are your own; see the <a href="/legal/disclaimer">risk disclaimer</a>.</p>
  <h2>Your account</h2>
  <p>Keep your password to yourself, and connect only broker accounts that are yours. What you enter stays yours,
    and you can export or delete it at any time. We may close an account that abuses the service or its invites.</p>
  <h2>Pro and report packs</h2>
  <p>The App Store or Google Play takes payment and handles refunds. Pro renews each month until you cancel it there,
    at least a day before it renews. Credits have no cash value, and a refund takes back the credits that it bought.</p>
  <h2>No guarantee</h2>
  <p>We provide the service as it is. As far as the law allows, we are not liable for trading losses or for late or
    wrong data. Nothing here limits your statutory rights.</p>
{% endblock %}
