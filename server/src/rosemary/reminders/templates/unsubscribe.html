{% extends "page.html" %}
{% from "components.html" import hero %}
{% block title %}Stop these reminders{% endblock %}
{% block content %}
{% call hero("Stop these reminders?") %}
<p>If you do, we won’t write to you on the birthday or the anniversary. The memorial stays as it is.</p>
{% endcall %}
<form class="actions" method="post"><button class="button">Stop reminders</button></form>
{% endblock %}
