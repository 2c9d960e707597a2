{% set error_messages = {
  "appleEmailMissing": "Apple didn’t share a verified email address. Create an account with your email in the app.",
  "appleSignInRefused": "Apple couldn’t confirm that sign-in. Try again.",
  "appleSignInUnavailable": "Sign in with Apple is unavailable right now. Try again later.",
  "crossSite": "That form came from another website, so nothing was changed.",
  "invalidCode": "That code is wrong or has expired.",
  "invalidCredentials": "That email and password don’t match.",
  "invalidInviteCode": "We don’t know that invite code. Ask your friend for a new link.",
  "invalidRequest": "That link or form isn’t valid. Go back and check it.",
  "rateLimited": "Too many tries. Wait a few minutes and try again.",
  "unverifiedAccountExists": "This email has an account that was never verified. Reset its password first.",
} -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Evenkeel</title>
    <style>{% include "style.css" %}</style>
  </head>
  <body>
    <a class="brand" href="/">
      <svg viewBox="0 0 1024 1024" aria-hidden="true">
        <rect width="1024" height="1024" rx="266" fill="#38BDF8"/>
        <path fill="#0F172A" d="M180 620h664c-30 150-170 224-332 224S210 770 180 620z"/>
        <path stroke="#0F172A" stroke-width="104" stroke-linecap="round" d="M320 412v86M512 322v176M704 232v266"/>
      </svg>
      Evenkeel
    </a>
    <main>
      <h1>{{ self.title() }}</h1>
      {% if error is defined %}
        <p class="error" role="alert">{{ error_messages.get(error, "Something went wrong. Try again.") }}</p>
      {% endif %}
      {% block content %}{% endblock %}
    </main>
    <footer>
      <p>Not financial advice. Trading involves risk.</p>
      <a href="/legal/disclaimer">Risk disclaimer</a> · <a href="/legal/terms">Terms</a> ·
      <a href="/legal/privacy">Privacy</a>
    </footer>
  </body>
</html>
