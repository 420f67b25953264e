{% extends "page.html" %}
{% from "components.html" import hero %}
{% block title %}Your order{% endblock %}
{% block head %}<meta http-equiv="refresh" content="0;url={{ app_link }}">{% endblock %}
{% block styles %}.caption { text-align: center }{% endblock %}
{% block content %}
{% call hero("Continue in the app", overline="Your order") %}
<p>Rosemary shows whether your payment went through, and each step after that.</p>
{% endcall %}
<div class="actions"><a class="button" href="{{ app_link }}">Open Rosemary</a></div>
<p class="caption">If nothing opens, close this page and look under Orders in the app on your phone.</p>
{% endblock %}
