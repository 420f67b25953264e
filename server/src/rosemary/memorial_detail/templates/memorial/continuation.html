{# The layout of a further page of one list. #}
{% extends "memorial/layout.html" %}
{% block header %}
<header class="hero compact-hero"><div>
<a class="icon-button previous" href="{{ links.first_page_url }}#{% block return_fragment %}{% endblock %}" aria-label="Back to the memorial"></a>
{% if memorial.photo %}<img src="{{ memorial.photo.small_url }}" alt="">{% endif %}
<div><h1 dir="auto">{{ memorial.full_name }}</h1><p class="numeric">{{ birth.format_year() }} – {{ passing.format_year() }}</p></div>
</div></header>
{% endblock %}
