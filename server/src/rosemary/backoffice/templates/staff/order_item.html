<article class="card">
  <div class="heading"><h2>{{ item.product_name }}</h2><span class="badge warning">Quantity {{ item.quantity }}</span></div>
  {% if item.proof_svg %}
  <div class="proof"><img src="data:image/svg+xml,{{ item.proof_svg|urlencode }}" alt="The proof that the buyer confirmed"></div>
  <h3 class="overline">Engraved exactly as written</h3>
  {# The inner element keeps a leading line break, which HTML drops directly after <pre>. #}
  <pre class="engraving"><span>{{ item.engraving_text|replace(" ", '<span class="space"> </span>'|safe) }}</span></pre>
  <p class="caption">{{ "Each dot marks a space. Do not correct spelling, spacing or capitals." if item.engraving_text else "This plaque has no text." }}</p>
  {% endif %}
  <dl class="divided">
    <dt>Material</dt><dd>{{ item.material|capitalize }}</dd>
    <dt>Size</dt><dd>{{ item.width_mm }} × {{ item.height_mm }} mm</dd>
    <dt>Font</dt><dd>{{ item.font_name }}</dd>
    {% if item.proof_svg %}
    <dt>Artwork</dt><dd>{{ item.artwork_name or "None" }}</dd>
    <dt>Memorial</dt><dd><bdi>{{ item.memorial_name }}</bdi></dd>
    {% endif %}
  </dl>
  {% if has_production_files %}
  <a class="button secondary" href="/staff/orders/{{ order.id }}/items/{{ item.id }}/production-file">Download production file</a>
  <p class="caption">SVG at 1:1 in millimetres. SHA-256:<br><span class="identifier">{{ item.production_sha256 }}</span></p>
  {% elif order.status == "paid" %}
  <p class="notice">The production file is released when you start production.</p>
  {% endif %}
</article>
