{% from "components.html" import field %}
<form class="card" action="/">
<h2>Open a memorial</h2>
<p class="muted">Point your phone’s camera at the plaque, or type the 10 letters and numbers under its QR code.</p>
{{ field("code", "Memorial code", value=code, required="", autocapitalize="characters", autocomplete="off", autocorrect="off", spellcheck="false", enterkeyhint="go") }}
<div class="actions"><button class="button">Open memorial</button></div>
</form>
