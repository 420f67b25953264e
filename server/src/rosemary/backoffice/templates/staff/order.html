{% extends "staff/layout.html" %}
{% from "staff/components.html" import heading with context %}
{% from "staff/labels.html" import cancellation_messages, order_status_labels, refund_status_labels %}
{% set section = "orders" %}
{% block title %}Order {{ order.number }}{% endblock %}
{% block content %}
{% call heading(order.created_at|format_time, "Order " ~ order.number) %}
<span class="badge{{ ' danger' if order.status in ('cancelled', 'payment_failed') else '' }}">{{ order_status_labels[order.status] }}</span>
{% endcall %}
{% if has_conflict is defined %}<p class="error" role="alert">This order’s status had already changed, so nothing more was done. It is shown as it stands now.</p>{% endif %}
{% if is_production_blocked %}<p class="error" role="alert">Do not engrave this order. A memorial in it was removed or is no longer shared with the buyer, so its code would not open. Cancel and refund the order, or wait in case the memorial is restored.</p>{% endif %}
{% if order.cancellation_reason %}<p class="notice">{{ cancellation_messages[order.cancellation_reason] }} Do not make or send it.</p>{% endif %}
<div class="columns">
  <div class="stack">
    {% for item in order.items %}{% include "staff/order_item.html" %}{% endfor %}
  </div>
  <div class="stack">
    {% include "staff/order_controls.html" %}
    <section class="card">
      <h2 class="overline">Deliver to</h2>
      <p>{% for line in order|format_delivery_address %}<bdi>{{ line }}</bdi><br>{% else %}Removed with the buyer’s account.{% endfor %}</p>
      {% if order.tracking_number %}<dl class="divided"><dt>Tracking</dt><dd class="identifier">{{ order.tracking_number }}</dd></dl>{% endif %}
    </section>
    <section class="card">
      <h2 class="overline">Payment</h2>
      <dl>
        <dt>Plaques</dt><dd>{{ order.subtotal_cents|format_amount(order.currency) }}</dd>
        <dt>Shipping</dt><dd>{{ order.shipping_cents|format_amount(order.currency) }}</dd>
        <dt>Total</dt><dd><strong>{{ order.total_cents|format_amount(order.currency) }}</strong></dd>
        {% if order.refund_status %}<dt>Refund</dt><dd>{{ refund_status_labels[order.refund_status] }}</dd>{% endif %}
      </dl>
      {% if order.payment_id %}<p class="caption divided">Card processor’s reference<br><span class="identifier">{{ order.payment_id }}</span></p>{% endif %}
    </section>
    <section class="card">
      <h2 class="overline">History</h2>
      {% for change in order.status_history|reverse %}
      <div><p>{{ order_status_labels[change.status] }}</p><p class="numeric muted">{{ change.at|format_time }}</p></div>
      {% endfor %}
    </section>
  </div>
</div>
{% endblock %}
