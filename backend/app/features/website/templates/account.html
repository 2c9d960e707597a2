{% extends "base.html" %}
{% block title %}Your account{% endblock %}
{% block content %}
  <dl>
    <div><dt>Email</dt><dd>{{ account.email }}</dd></div>
    <div><dt>Membership</dt><dd>{{ account.tier | capitalize }}</dd></div>
    <div><dt>Reports left</dt><dd>{{ account.report_credits }}</dd></div>
    <div><dt>Time zone</dt><dd>{{ account.timezone | replace("_", " ") }}</dd></div>
    <div><dt>Currency</dt><dd>{{ account.base_currency }}</dd></div>
    <div><dt>Invite link</dt><dd><a href="{{ referrals.invite_url }}">{{ account.invite_code }}</a></dd></div>
  </dl>
  {% if not account.is_email_verified %}<a class="button" href="/web/verify-email">Verify your email</a>{% endif %}
  <a class="button secondary" href="/web/export">Export everything</a>
  <form method="post" action="/web/sign-out"><button class="secondary">Sign out</button></form>
  <a class="button danger" href="/web/delete">Delete account</a>
{% endblock %}
