{% extends "base.html" %}

{% block head %}
<title>{{ text.unavailable_title }} · Fondmap</title>
<meta property="og:title" content="Fondmap">
<meta property="og:description" content="{{ text.tagline }}">
{% endblock %}

{% block content %}
<div class="cover"></div>
<main class="notice">
  <span class="notice-icon"><svg class="icon" aria-hidden="true"><use href="#map"/></svg></span>
  <h1>{{ text.unavailable_title }}</h1>
  <p>{{ text.unavailable_message }}</p>
  <a class="button primary" href="{{ app_url }}">{{ text.open_app }}</a>
</main>
{% endblock %}
