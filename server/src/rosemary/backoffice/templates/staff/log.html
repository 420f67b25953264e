{% extends "staff/layout.html" %}
{% from "staff/components.html" import heading, table with context %}
{% from "staff/labels.html" import action_labels, target_labels %}
{% set section = "log" %}
{% block title %}Log{% endblock %}
{% block content %}
{{ heading("Staff actions", "Log") }}
{% call(row) table(rows, ["When", "Who", "Action", "Subject"], "Nothing on this page", pagination) %}
  {% set entry, staff_email, order_number = row %}
  <td class="numeric">{{ entry.created_at|format_time }}</td>
  <td>{{ staff_email }}</td>
  <td>{{ action_labels[entry.action] }}</td>
  <td>{% if entry.target_id %}<a class="row-link" href="/staff/{{ entry.target_table }}/{{ entry.target_id }}">{{ target_labels[entry.target_table] }} {{ order_number or entry.target_id.hex[:8] }}</a>{% endif %}</td>
{% endcall %}
{% endblock %}
