{% extends "page.html" %}
{% from "components.html" import field, hero %}
{% block title %}Delete your account{% endblock %}
{% block content %}
{% call hero("Delete your account", "Step 1 of 2") %}
<p>Sign in to see what would be removed. Nothing is deleted until you confirm.</p>
{% endcall %}
<form method="post" action="/delete-account">
{% if error %}<p class="error" role="alert">{{ error }}</p>{% endif %}
{{ field("email", "Email address", "email", email, autocomplete="username", required="") }}
{{ field("password", "Password", "password", autocomplete="current-password", required="") }}
<div class="actions"><button class="button">Continue</button></div>
</form>
<p class="caption">Forgotten your password? Reset it from the app’s sign-in screen, or write to <a href="mailto:{{ settings.support_email }}">{{ settings.support_email }}</a> from your account’s address.</p>
<h2>What happens</h2>
<div class="card">
<p><strong>Straight away,</strong> your account closes and your memorials and tributes go offline.</p>
<p><strong>For {{ recovery_days }} days,</strong> you can sign in to the app and restore them.</p>
<p><strong>After that,</strong> your memorials, photos, recordings, tributes, ratings, addresses and invites are erased for good. We keep a record of finished orders for our accounts, without your name, address or engraving.</p>
</div>
{% endblock %}
