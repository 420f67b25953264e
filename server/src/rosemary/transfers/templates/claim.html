{% extends "page.html" %}
{% from "components.html" import hero %}
{% block title %}A request to take over a memorial{% endblock %}
{% block content %}
{% call hero(claim.memorial.full_name, "The memorial for") %}
<p><bdi>{{ claim.successor.display_name }}</bdi> has asked to become the owner of this memorial.</p>
{% endcall %}
<section class="card">
<h2>If you agree</h2>
<p>There is nothing to do. The memorial passes to them on {{ claim.succession.claim_completes_at.strftime("%-d %B %Y at %H:%M") }} UTC. Its QR code and any plaques keep working.</p>
</section>
<form class="card" method="post">
<h2>If you do not</h2>
{% if claim.owner.deleted_at %}
<p class="notice">You have closed your account. If you decline, the memorial will be erased with it, and any plaques will stop working.</p>
{% else %}
<p>Decline the request and the memorial stays yours. They remain your successor until you change that in the app.</p>
{% endif %}
<div class="actions"><button class="button">Decline the request</button></div>
</form>
{% endblock %}
