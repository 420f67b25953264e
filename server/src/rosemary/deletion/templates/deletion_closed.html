{% extends "page.html" %}
{% from "components.html" import hero %}
{% block title %}Your account is closed{% endblock %}
{% block content %}
{% call hero("Your account is closed") %}
<p>Your account and memorials will be erased on {{ purge_date }}.</p>
{% endcall %}
{% if plus_status == "active" %}<p class="notice">{{ plus_renewal_notice }}</p>{% endif %}
<h2>If you change your mind</h2>
<p>Sign in to the app before that day and restore your account. Your memorials will come back, and their QR codes will work again.</p>
{% endblock %}
