<!doctype html>
<html lang="{{ text.language_code }}" dir="{{ text.direction }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="color-scheme" content="light dark">
    <meta property="og:site_name" content="Fondmap">
    <meta property="og:type" content="website">
    {% block head %}{% endblock %}
    <link rel="icon" href="/assets/icon.svg" type="image/svg+xml">
    <link rel="stylesheet" href="/assets/page.css">
  </head>
  <body>
    {% include "icons.svg" %}
    <nav class="top-bar">
      <span class="brand"><svg class="logo" aria-hidden="true"><use href="#logo"/></svg>Fondmap</span>
      <a class="language" href="?lang={{ text.other_language_code }}" lang="{{ text.other_language_code }}" hreflang="{{ text.other_language_code }}">{{ text.other_language_name }}</a>
    </nav>
    {% block content %}{% endblock %}
    <footer>
      <svg class="logo" aria-hidden="true"><use href="#logo"/></svg>
      {{ text.tagline }}
      <div class="stores">
        {% if let Some(url) = config.app_store_url %}<a class="button" href="{{ url }}">{{ text.get_ios_app }}</a>{% endif %}
        {% if let Some(url) = config.play_store_url %}<a class="button" href="{{ url }}">{{ text.get_android_app }}</a>{% endif %}
      </div>
    </footer>
  </body>
</html>
