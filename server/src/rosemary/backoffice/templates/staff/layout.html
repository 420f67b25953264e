{# A page sets `section`, the path segment of its navigation link. #}
{% extends "page.html" %}
{% from "components.html" import sprig %}
{% from "staff/components.html" import post_form, tab with context %}
{% block styles %}{% include "staff/staff.css" %}{% endblock %}
{% block main_class %}wide{% endblock %}
{% block header %}
<header class="staff-header"><div>
  <a class="wordmark" href="/staff">{{ sprig() }}Rosemary <span class="overline">Staff</span></a>
  <nav class="tabs" aria-label="Staff">
    {{ tab("Orders", "/staff/orders", section == "orders") }}
    {{ tab("Refunds", "/staff/refunds", section == "refunds", failed_refund_count) }}
    {{ tab("Reports", "/staff/reports", section == "reports", reported_content_count) }}
    {{ tab("Log", "/staff/log", section == "log") }}
  </nav>
  {% call post_form("/staff/logout") %}<span>{{ account.email }}</span><button>Sign out</button>{% endcall %}
</div></header>
{% endblock %}
