{% from "components.html" import field %}
{% from "staff/components.html" import post_form with context %}
{% set order_url = "/staff/orders/" ~ order.id %}
{% set error = "Enter a tracking number of up to %d characters." % max_tracking_number_length if refused_tracking_number is defined else none %}
{% if next_statuses %}
<section class="card controls">
  <h2 class="overline">Next step</h2>
  {% call post_form(order_url ~ "/status") %}
    {% if "in_production" in next_statuses %}
    <p>After this, the buyer can no longer cancel.</p>
    <button class="button" name="status" value="in_production">Start production</button>
    {% elif "shipped" in next_statuses %}
    <p>The buyer gets the tracking number by email.</p>
    {{ field("tracking_number", "Tracking number", value=refused_tracking_number|default(""), error=error, autocomplete="off", spellcheck="false", required="") }}
    <button class="button" name="status" value="shipped">Mark as shipped</button>
    {% elif "delivered" in next_statuses %}
    <p>Check with the carrier that it has arrived.</p>
    <button class="button" name="status" value="delivered">Mark as delivered</button>
    {% endif %}
  {% endcall %}
  {% if order.status == "shipped" %}
  <details{{ " open" if error else "" }}>
    <summary class="routine">Correct the tracking number</summary>
    {% call post_form(order_url ~ "/tracking-number") %}
    {{ field("tracking_number", "Tracking number", value=refused_tracking_number|default(order.tracking_number), error=error, autocomplete="off", spellcheck="false", required="") }}
    <button class="button secondary">Save and tell the buyer</button>
    {% endcall %}
  </details>
  {% endif %}
  {% if "cancelled" in next_statuses %}
  <details>
    <summary>Cancel this order</summary>
    {% call post_form(order_url ~ "/status") %}
    <p>The buyer is told and refunded {{ order.total_cents|format_amount(order.currency) }}. This cannot be undone.</p>
    <button class="button danger" name="status" value="cancelled">Cancel and refund</button>
    {% endcall %}
  </details>
  {% endif %}
</section>
{% endif %}
{% if order.refund_status == "failed" %}
<section class="card controls">
  <h2 class="overline">Next step</h2>
  {% call post_form(order_url ~ "/retry-refund") %}
  <p class="error">The refund failed. The buyer is still owed their money.</p>
  <button class="button">Retry refund</button>
  {% endcall %}
</section>
{% endif %}
