{% from "components.html" import sprig %}

{% macro icon(name) -%}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ {"previous": "M15 5l-7 7 7 7", "next": "M9 5l7 7-7 7", "close": "M6 6l12 12M18 6L6 18"}[name] }}"/></svg>
{%- endmacro %}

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
