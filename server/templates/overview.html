<svg class="overview" viewBox="0 0 352 220" role="group" aria-label="{{ text.overview_label }}">
  <pattern id="grid" width="22" height="22" patternUnits="userSpaceOnUse"><path class="grid" d="M11 0v22M0 11h22"/></pattern>
  <rect width="352" height="220" fill="url(#grid)"/>
  <path class="scale" d="M14 204v4h{{ overview.scale_length }}v-4"/>
  <text x="{{ overview.scale_length + 20.0 }}" y="210">&#x2068;{{ text.format_distance(*overview.scale_meters) }}&#x2069;</text>
  {% for (place, (x, y)) in places.iter().zip(overview.points.iter()) %}
  <a class="{{ place.category.format_name() }}" href="#place-{{ first_index + loop.index }}" aria-label="{{ place.name }}">
    <circle cx="{{ x }}" cy="{{ y }}" r="13"/><text x="{{ x }}" y="{{ y }}">{{ first_index + loop.index }}</text>
  </a>
  {% endfor %}
</svg>
