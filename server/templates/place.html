<article class="place {{ place.category.format_name() }}" id="place-{{ number }}">
  {% if !place.media.is_empty() %}
  <div class="gallery">
    {% for media in place.media %}
    {% if let Some(poster_url) = media.poster_url %}
    <video src="{{ media.url }}" poster="{{ poster_url }}" aria-label="{{ place.name }}" preload="none" controls playsinline></video>
    {% else %}
    <a href="{{ media.url }}"><img src="{{ media.url }}" alt="{{ place.name }}" loading="lazy"></a>
    {% endif %}
    {% endfor %}
  </div>
  {% endif %}
  <div class="place-body">
    <header>
      <span class="badge">
        <svg class="icon" aria-hidden="true"><use href="#category-{{ place.category.format_name() }}"/></svg>
        <span class="number">{{ number }}</span>
      </span>
      <div>
        <h2><bdi>{{ place.name }}</bdi></h2>
        <p class="details">
          <span>{{ text.get_category_name(*place.category) }}{% if let Some(address) = place.address %} · <bdi>{{ address }}</bdi>{% endif %}</span>
        </p>
      </div>
    </header>
    {% if !place.note.is_empty() %}<p class="note" dir="auto">{{ place.note }}</p>{% endif %}
    {% if let Some(credit) = place.credit %}<p class="details">{{ text.found_through }} <bdi>{{ credit.creator.display_name }}</bdi></p>{% endif %}
    {% if let Some(booking_url) = place.booking_url %}
    <a class="booking" href="{{ booking_url }}" rel="noreferrer nofollow sponsored">
      <svg class="icon" aria-hidden="true"><use href="#ticket"/></svg>
      <span class="booking-label"><strong>{{ text.book }}</strong><span class="details"><bdi>{{ self::get_host(booking_url) }}</bdi></span></span>
      {% include "discount.html" %}
    </a>
    <p class="details">{{ text.commission_notice }}</p>
    {% else %}
    {% include "discount.html" %}
    {% endif %}
    <a class="button" href="https://www.google.com/maps/dir/?api=1&amp;destination={{ place.lat }}%2C{{ place.lng }}" rel="noreferrer">
      <svg class="icon" aria-hidden="true"><use href="#directions"/></svg>{{ text.directions }}
    </a>
  </div>
</article>
