{% extends "base.html" %}
{% block title %}Risk disclaimer{% endblock %}
{% block content %}
  <h2>Not financial advice</h2>
  <p>Evenkeel describes charts and checks trades against rules that you chose. No report, scan, score, review or
    alert is a recommendation to buy or sell anything.</p>
  <h2>Trading involves risk</h2>
  <p>You can lose the money that you trade with, and more than that with leverage. Past results say nothing certain
    about future ones.</p>
  <h2>Data can be late or wrong</h2>
  <p>Prices, news and imported trades come from other sources, and alerts can arrive late. Your broker’s records
    are the ones that count.</p>
{% endblock %}
