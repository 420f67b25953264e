{% extends "page.html" %}
{% from "components.html" import hero, store_links %}
{% set summary = "Gather their story, photos and voice in one memorial, and link it to a plaque that anyone can scan." %}
{% block title %}A place to remember{% endblock %}
{% block robots %}{% endblock %}
{% block head %}<meta name="description" content="{{ summary }}">{% endblock %}
{% block content %}
{% call hero("A place to remember") %}<p class="reading">{{ summary }}</p>{% endcall %}
{% include "code_form.html" %}
<section class="card">
<h2>Create a memorial</h2>
<p class="muted">Memorials are made in the Rosemary app. Each one stays private until you choose to share it.</p>
{{ store_links(settings) }}
</section>
{% endblock %}
