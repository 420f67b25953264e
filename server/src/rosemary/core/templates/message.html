{% extends "page.html" %}
{% from "components.html" import hero, store_links %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
{% call hero(title) %}<p>{{ message }}</p>{% endcall %}
{% if links %}
<div class="actions">
{% for link in links %}
<a class="button{{ '' if loop.first else ' secondary' }}" href="{{ link.url }}">{{ link.label }}</a>
{% endfor %}
</div>
{% endif %}
{% if show_store_links %}{{ store_links(settings) }}{% endif %}
{% endblock %}
