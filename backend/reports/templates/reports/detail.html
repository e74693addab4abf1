{% extends "desk/submission_detail.html" %}
{% load i18n %}

{% block facts %}
  {% if original.text %}
    <dt>{% translate "The driver wrote" %}</dt>
    <dd>{{ original.text|linebreaksbr }}</dd>
  {% endif %}
  {% if original.contact_phone %}
    <dt>{% translate "Phone" %}</dt>
    <dd><a href="tel:{{ original.contact_phone }}">{{ original.contact_phone }}</a></dd>
  {% endif %}
  <dt>{% translate "Written at" %}</dt>
  <dd>{{ original.created_at }}</dd>
{% endblock %}

{% block images %}
  <section class="panel">
    <h2>{% translate "Photos" %}</h2>
    {% if row.photo_urls %}
      {% include "desk/photos.html" %}
    {% else %}
      <p class="empty-state">{% translate "This report has no photo." %}</p>
    {% endif %}
  </section>
{% endblock %}
