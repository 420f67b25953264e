{% extends "page.html" %}
{% from "components.html" import hero, store_links %}
{% block title %}Your invitation{% endblock %}
{% block styles %}
ol { display: grid; gap: 12px; padding-inline-start: 28px; font-size: 1.0625rem }
li::marker { color: var(--accentText); font: 500 .9375rem var(--mono) }
{% endblock %}
{% block content %}
{% call hero("You are invited to a memorial") %}
<p>Someone would like to share the story of a life with you.</p>
{% endcall %}
<div class="actions"><a class="button" href="rosemary://i/{{ invite.token }}">Open in Rosemary</a></div>
<section class="card">
<h2>New to Rosemary?</h2>
<ol>
<li>Install the free Rosemary app on your phone.</li>
<li>Create an account with the address that was invited, <strong>{{ invite.masked_email }}</strong>.</li>
<li>Your invitation will be waiting on the Home screen.</li>
</ol>
{{ store_links(settings) }}
</section>
{% endblock %}
