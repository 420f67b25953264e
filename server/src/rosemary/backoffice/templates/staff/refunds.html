{% extends "staff/layout.html" %}
{% from "staff/components.html" import heading, table with context %}
{% set section = "refunds" %}
{% block title %}Failed refunds{% endblock %}
{% block content %}
{{ heading("Payments", "Failed refunds") }}
{% if orders %}<p class="muted">These buyers are still owed their money. Find the cause at the card processor, then open the order and retry.</p>{% endif %}
{% call(order) table(orders, ["Order", "Payment", "Attempts", "Placed", "Total"], "No refund has failed") %}
  <td><a class="row-link" href="/staff/orders/{{ order.id }}">Order {{ order.number }}</a></td>
  <td class="identifier">{{ order.payment_id }}</td>
  <td data-label="Attempts">{{ order.refund_attempt_count }}</td>
  <td class="numeric">{{ order.created_at|format_time }}</td>
  <td class="amount">{{ order.total_cents|format_amount(order.currency) }}</td>
{% endcall %}
{% endblock %}
