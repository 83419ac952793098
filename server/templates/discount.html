{% if let Some(discount_text) = place.discount_text %}
<span class="discount"><svg class="icon" aria-hidden="true"><use href="#tag"/></svg><bdi>{{ discount_text }}</bdi></span>
{% endif %}
