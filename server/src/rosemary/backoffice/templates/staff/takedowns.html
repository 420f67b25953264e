{% extends "staff/layout.html" %}
{% from "staff/components.html" import table with context %}
{% from "staff/review_components.html" import content_cells, reports_header with context %}
{% set section = "reports" %}
{% block title %}Taken down{% endblock %}
{% block content %}
{{ reports_header("/staff/takedowns") }}
{% call(row) table(rows, ["Kind", "Memorial", "Taken down"], "Nothing is taken down", pagination) %}
  {{ content_cells(row) }}
  <td class="numeric">{{ row.taken_down_at|format_time }}</td>
{% endcall %}
{% endblock %}
