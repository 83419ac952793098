{% extends "base.html" %}

{% block head %}
<title>{{ map.title }} · Fondmap</title>
<meta name="description" content="{{ self.build_description() }}">
<meta property="og:title" content="{{ map.title }}">
<meta property="og:description" content="{{ self.build_description() }}">
<meta property="og:url" content="{{ page_url }}">
{% if let Some(cover) = self.get_cover() %}
<meta property="og:image" content="{{ self::get_image_url(cover) }}">
<meta name="twitter:card" content="summary_large_image">
{% endif %}
{% endblock %}

{% block content %}
<div class="cover">
  {% if let Some(cover) = self.get_cover() %}<img src="{{ self::get_image_url(cover) }}" alt="">{% endif %}
</div>
<main class="map">
  <header class="summary">
    <p class="details">
      <img class="flag" src="/flags/{{ map.country_code }}" alt="">
      {{ country_name }} · {{ text.format_place_count(*map.place_count) }}
    </p>
    <h1><bdi>{{ map.title }}</bdi></h1>
    {% if let Some(description) = map.description %}<p class="note" dir="auto">{{ description }}</p>{% endif %}
    <div class="creator">
      {% if let Some(avatar_url) = map.owner.avatar_url %}
      <img class="avatar" src="{{ avatar_url }}" alt="">
      {% else %}
      <span class="avatar" aria-hidden="true">{{ self.build_initials() }}</span>
      {% endif %}
      <div>
        <bdi>{{ map.owner.display_name }}</bdi>
        {% if owner.map_count > 0 %}<p class="details">{{ text.format_creator_counts(owner) }}</p>{% endif %}
      </div>
    </div>
    <a class="button primary" href="{{ app_url }}">{{ text.open_app }}</a>
    {% if let Some(overview) = self.create_overview() %}{% include "overview.html" %}{% endif %}
  </header>

  <div class="places">
    {% for place in places %}
    {% let number = first_index + loop.index %}
    {% include "place.html" %}
    {% else %}
    <p class="empty">{{ text.no_places }}</p>
    {% endfor %}
    {% if page_count > 1 %}
    <nav class="pagination">
      {% if page_number > 1 %}<a class="button" rel="prev" href="?page={{ page_number - 1 }}&amp;lang={{ text.language_code }}">{{ text.previous_page }}</a>{% endif %}
      {% if page_number < page_count %}<a class="button primary" rel="next" href="?page={{ page_number + 1 }}&amp;lang={{ text.language_code }}">{{ text.next_page }}</a>{% endif %}
    </nav>
    {% endif %}
  </div>
</main>
{% endblock %}
