{% extends "page.html" %}
{% block title %}Before you go{% endblock %}
{% block styles %}
.actions > * { flex-basis: 12rem }
.memorials { padding-block: 0; list-style: none }
.memorials li { display: grid; gap: 4px; margin: 0; padding: 16px 0; overflow-wrap: anywhere }
.memorials li + li { border-top: 1px solid var(--border) }
{% endblock %}
{% block content %}
<p class="overline">Step 2 of 2</p>
<h1>Before you go</h1>
<p>You’re about to delete the account of <strong>{{ email }}</strong>. You can restore it for {{ recovery_days }} days by signing in to the app. After that it’s erased for good, along with the tributes you’ve written.</p>
{% if preview.memorials %}
<h2>{{ "This memorial" if preview.memorials|length == 1 else "These memorials" }} will go offline</h2>
<ul class="card memorials">
{% for memorial in preview.memorials %}
<li>
<h3><bdi>{{ memorial.full_name }}</bdi></h3>
{% if memorial.plaque_count %}
<p class="field-error">The code on {{ memorial.plaque_count }} {{ "plaque" if memorial.plaque_count == 1 else "plaques" }} will stop working. Any not yet in production will be cancelled and refunded.</p>
{% else %}
<p class="caption">Its link and QR code will stop working.</p>
{% endif %}
{% if memorial.offer_recipient_name %}
<p class="caption">Your offer to <bdi>{{ memorial.offer_recipient_name }}</bdi> stays open. If they accept within {{ recovery_days }} days, it comes back online.</p>
{% endif %}
{% if memorial.successor_name %}
<p class="caption">We’ll write to <bdi>{{ memorial.successor_name }}</bdi>, who can ask to take it over.</p>
{% endif %}
</li>
{% endfor %}
</ul>
<p class="notice">Would your family like to keep a memorial? In the app you can hand it over to someone you’ve invited, and its QR code will keep working. You can also download a copy there first.</p>
{% endif %}
{% if preview.plus_status == "active" %}
<h2>Cancel Plus as well</h2>
<p>{{ plus_renewal_notice }}</p>
{% endif %}
<form method="post" action="/delete-account/confirm">
<input type="hidden" name="token" value="{{ token }}">
<div class="actions">
<a class="button secondary" href="/">Keep my account</a>
<button class="button danger">Delete account</button>
</div>
</form>
{% endblock %}
