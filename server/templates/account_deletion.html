{% extends "base.html" %}

{% block head %}
<title>{{ self.get_labels().title }} · Fondmap</title>
{% endblock %}

{% block content %}
{% let labels = self.get_labels() %}
<div class="cover"></div>
<main class="notice">
  {% match step %}
  {% when DeletionStep::Deleted %}
  <h1>{{ labels.deleted_title }}</h1>
  <p>{{ labels.deleted_message }}</p>
  {% when DeletionStep::NoAccount %}
  <h1>{{ labels.no_account_title }}</h1>
  <p>{{ labels.no_account_message }}</p>
  {% else %}
  <h1>{{ labels.title }}</h1>
  <p>{{ labels.consequences }}</p>
  <form method="post" action="?lang={{ text.language_code }}">
    {% if step == DeletionStep::EnterEmail %}
    <label for="email">{{ labels.email_label }}</label>
    <input id="email" name="email" type="email" value="{{ email }}" autocomplete="email" dir="ltr" required>
    {% else %}
    <p>{{ labels.code_sent }} <bdi>{{ email }}</bdi></p>
    <input name="email" type="hidden" value="{{ email }}">
    <label for="code">{{ labels.code_label }}</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" dir="ltr" required autofocus>
    {% endif %}
    {% if let Some(message) = self.get_error_message() %}<p class="error" role="alert">{{ message }}</p>{% endif %}
    {% if step == DeletionStep::EnterEmail %}
    <button class="button primary">{{ labels.send_code }}</button>
    {% else %}
    <button class="button danger">{{ labels.delete }}</button>
    <button class="button" form="resend" name="email" value="{{ email }}">{{ labels.resend_code }}</button>
    {% endif %}
  </form>
  <form id="resend" method="post" action="?lang={{ text.language_code }}" hidden></form>
  {% endmatch %}
</main>
{% endblock %}
