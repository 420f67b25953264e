{% from "components.html" import sprig %}

{% macro section_heading(title, count=0) %}
<div class="section-heading"><h2>{{ title }}</h2>{% if count %}<span class="numeric muted">{{ count|format_count }}</span>{% endif %}</div>
{% endmacro %}

{# Phones get the small rendition at any pixel density, to keep the first screen light. #}
{% macro portrait(memorial) %}
<div class="arch portrait">
{% if memorial.photo %}
<picture>
<source media="(min-width: 48rem)" srcset="{{ memorial.photo.small_url }}, {{ memorial.photo.medium_url }} 2x">
<img src="{{ memorial.photo.small_url }}" alt="Portrait of {{ memorial.full_name }}" fetchpriority="high">
</picture>
{% else %}
<div>{{ sprig() }}</div>
{% endif %}
</div>
{% endmacro %}
