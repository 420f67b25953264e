{% extends "page.html" %}
{% from "components.html" import field, hero %}
{% from "staff/components.html" import post_form with context %}
{% block title %}Staff sign-in{% endblock %}
{% block styles %}.column { max-width: 28rem }{% endblock %}
{% block content %}
{{ hero("Sign in", "Staff only") }}
{% call post_form("/staff/login") %}
  {% if refused_email is not none %}<p class="error" role="alert">That email and password do not match a staff account.</p>{% endif %}
  {{ field("email", "Email", type="email", value=refused_email or "", autocomplete="username", required="") }}
  {{ field("password", "Password", type="password", autocomplete="current-password", required="") }}
  <div class="actions"><button class="button">Sign in</button></div>
{% endcall %}
{% endblock %}
