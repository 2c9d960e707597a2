{% extends "base.html" %}
{% block title %}Privacy{% endblock %}
{% block content %}
  <h2>What we store</h2>
  <p>Your email, a hash of your password, your settings, and what you put in: trades, plans, notes, questions, chart
    images and alerts. We also store the ids of your purchases. Broker keys are read-only and encrypted. Images lose
    their location and other metadata before they are stored.</p>
  <h2>Who else is involved</h2>
  <p>Brokers that you connect, to read your fills. Apple and Google, for sign-in and purchases. Our email provider, to
    deliver codes and alerts. Sentry, for crash reports, which hold no keys and no trades. We show no ads and sell
    no data.</p>
  <h2>Export and deletion</h2>
  <p>Export or delete everything in the app or on <a href="/web/account">your account page</a>. After deletion we keep
    only a one-way hash of your email address and the ids of your purchases, so that an invite or a purchase can’t be
    claimed twice. Neither is linked to your data.</p>
{% endblock %}
