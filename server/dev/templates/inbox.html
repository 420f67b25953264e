{% set colors = tokens.colors.light %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Development inbox</title>
  <style>
    body { max-width: 640px; margin: 0 auto; padding: 20px; background: {{ colors.background }}; color: {{ colors.text }}; font: 16px/22px system-ui, sans-serif; overflow-wrap: anywhere }
    h1, h2 { font-family: Georgia, serif; font-weight: 400 }
    h2 { margin: 4px 0 12px }
    a, summary { color: {{ colors.primary }} }
    article { margin-bottom: 12px; padding: 20px; border: 1px solid {{ colors.border }}; border-radius: 14px; background: {{ colors.surface }} }
    p { white-space: pre-wrap }
    small { color: {{ colors.textSecondary }} }
    iframe { width: 100%; height: 560px; margin-top: 12px; border: 0 }
  </style>
</head>
<body>
  <main>
    <h1>Development inbox</h1>
    {% for mail in mails %}
    <article>
      <small>To {{ mail.to }} · {{ mail.headers.Date }}</small>
      <h2>{{ mail.subject }}</h2>
      <p>{{ mail.text | urlize }}</p>
      <details>
        <summary>HTML version</summary>
        <iframe sandbox title="{{ mail.subject }}" srcdoc="{{ mail.html }}"></iframe>
      </details>
    </article>
    {% else %}
    <p>No mail yet. Reload this page after the app sends one.</p>
    {% endfor %}
  </main>
</body>
</html>
