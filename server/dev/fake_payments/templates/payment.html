{% extends "page.html" %}
{% from "components.html" import field, sprig %}
{% block title %}Pay {{ amount }}{% endblock %}
{% block styles %}
.column { max-width: 28rem }
form .button { display: flex; width: 100% }
form .secondary { margin-top: 12px }
.field input { font: 500 1.0625rem var(--mono) }
.test-cards th, .test-cards td { padding: 10px 0; vertical-align: middle }
.test-cards td { text-align: end; user-select: all }
.test-cards tr:last-child > * { padding-bottom: 0; border: 0 }
.test-cards > * + * { margin-top: 4px }
{% endblock %}
{% block content %}
<div class="hero hero-card">
{{ sprig("hero-sprig") }}{{ sprig("hero-sprig mirrored") }}
<p class="overline">{{ request.description }}</p>
<h1>{{ amount }}</h1>
<p>Including shipping and tax</p>
</div>
<form method="post">
{{ field("card_number", "Card number", value=card_number, error=error, inputmode="numeric", autocomplete="off", enterkeyhint="go", required="required") }}
<button class="button">Pay {{ amount }}</button>
<a class="button secondary" href="{{ request.return_url }}">Cancel</a>
</form>
<section class="card test-cards">
<h2 class="overline">Test mode</h2>
<p class="caption">No money is taken. Use one of these cards.</p>
<table>
{% for number, result in result_by_test_card.items() %}
<tr><th scope="row">{{ result }}</th><td class="numeric">{{ number|batch(4)|map("join")|join(" ") }}</td></tr>
{% endfor %}
</table>
</section>
{% endblock %}
