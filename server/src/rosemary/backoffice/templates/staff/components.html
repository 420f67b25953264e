{% from "components.html" import sprig %}

{% macro post_form(action) %}
<form method="post" action="{{ action }}">
  {{ caller() }}
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
</form>
{% endmacro %}

{% macro tab(label, url, is_current, count=0) %}
<a href="{{ url }}"{% if is_current %} aria-current="page"{% endif %}>{{ label }}{% if count %} <span class="count">{{ count }}</span>{% endif %}</a>
{% endmacro %}

{# A call block adds content beside the title. #}
{% macro heading(overline, title) %}
<div class="heading">
  <div><p class="overline">{{ overline }}</p><h1 dir="auto">{{ title }}</h1></div>
  {% if caller is defined %}{{ caller() }}{% endif %}
</div>
{% endmacro %}

{% macro search_form(action, name, label, value) %}
<form class="search" action="{{ action }}" role="search">
  <div class="field"><input type="search" name="{{ name }}" value="{{ value }}" placeholder="{{ label }}" aria-label="{{ label }}" required></div>
  <button class="button secondary">Find</button>
</form>
{% endmacro %}

{# The call block renders the cells of one row. With `pagination`, `rows` may hold one extra row. #}
{% macro table(rows, column_labels, empty_message, pagination=none, query={}) %}
{% if rows %}
<div class="card table"><table>
  <thead><tr>{% for label in column_labels %}<th scope="col"{% if label == "Total" %} class="amount"{% endif %}>{{ label }}</th>{% endfor %}</tr></thead>
  <tbody>
    {% for row in (rows[:pagination.page_size] if pagination else rows) %}
    <tr>{{ caller(row) }}</tr>
    {% endfor %}
  </tbody>
</table></div>
{% else %}
<div class="card empty">{{ sprig() }}<p class="reading">{{ empty_message }}</p></div>
{% endif %}
{% set has_next_page = pagination and rows|length > pagination.page_size %}
{% if has_next_page or (pagination and pagination.page > 1) %}
<nav class="pagination" aria-label="Pages">
  {% if pagination.page > 1 %}<a class="button secondary" rel="prev" href="?{{ dict(query, page=pagination.page - 1)|urlencode }}">Previous</a>{% endif %}
  <span class="muted">Page {{ pagination.page }}</span>
  {% if has_next_page %}<a class="button secondary" rel="next" href="?{{ dict(query, page=pagination.page + 1)|urlencode }}">Next</a>{% endif %}
</nav>
{% endif %}
{% endmacro %}
