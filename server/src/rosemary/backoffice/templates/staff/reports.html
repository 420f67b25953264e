{% extends "staff/layout.html" %}
{% from "staff/components.html" import table with context %}
{% from "staff/labels.html" import decision_messages, report_reason_labels %}
{% from "staff/review_components.html" import content_cells, reports_header with context %}
{% set section = "reports" %}
{% block title %}Reports{% endblock %}
{% block content %}
{{ reports_header("/staff/reports", unmatched_code) }}
{% if unmatched_code %}<p class="notice" role="status">No public, reported or taken-down memorial has that code.</p>{% endif %}
{% if result in decision_messages %}<p class="notice" role="status">{{ decision_messages[result] }}</p>{% endif %}
{% call(row) table(rows, ["Kind", "Memorial", "Reasons", "Reports", "First reported"], "No reports waiting", pagination) %}
  {{ content_cells(row) }}
  <td class="reasons">{% for reason in row.reasons|unique|sort %}<p>{{ report_reason_labels[reason] }}</p>{% endfor %}</td>
  <td data-label="Reports">{{ row.reasons|length }}</td>
  <td class="numeric">{{ row.first_reported_at|format_time }}</td>
{% endcall %}
{% endblock %}
