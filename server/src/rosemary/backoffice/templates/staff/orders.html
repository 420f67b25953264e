{% extends "staff/layout.html" %}
{% from "staff/components.html" import heading, search_form, tab, table with context %}
{% from "staff/labels.html" import order_status_labels %}
{% set section = "orders" %}
{% block title %}Orders{% endblock %}
{% block content %}
{% call heading("Workshop", "Orders") %}{{ search_form("/staff/orders", "number", "Order number", unmatched_number) }}{% endcall %}
{% if unmatched_number %}<p class="notice" role="status">No order has that number.</p>{% endif %}
<nav class="tabs" aria-label="Order status">
  {% for status, label in order_status_labels.items() %}
  {{ tab(label, "/staff/orders?status=" ~ status, status == selected_status, count_by_status[status]) }}
  {% endfor %}
</nav>
{% call(order) table(orders, ["Order", "Plaques", "Deliver to", "Placed", "Total"], "No orders at this stage", pagination, {"status": selected_status}) %}
  {% set address_lines = order|format_delivery_address %}
  <td><a class="row-link" href="/staff/orders/{{ order.id }}">Order {{ order.number }}</a></td>
  <td>
    {% for item in order.items %}
    <p>{{ item.quantity }} × {{ item.product_name }}</p>
    <p class="caption"><bdi>{{ item.memorial_name }}</bdi></p>
    {% endfor %}
  </td>
  <td data-label="Deliver to">
    {% if address_lines %}
    <p><bdi>{{ order.address_snapshot.name }}</bdi></p><p class="caption">{{ address_lines|last }}</p>
    {% else %}
    <p class="muted">Account deleted</p>
    {% endif %}
  </td>
  <td class="numeric">{{ order.created_at|format_time }}</td>
  <td class="amount">{{ order.total_cents|format_amount(order.currency) }}</td>
{% endcall %}
{% endblock %}
