{% extends "desk/submission_detail.html" %}
{% load i18n %}

{% block facts %}
  {% if not original.erased_at %}
    <dt>{% translate "Coordinates" %}</dt>
    <dd>
      {% with lat=original.lat|floatformat:"5u" lng=original.lng|floatformat:"5u" %}
        <a href="https://www.google.com/maps/search/?api=1&amp;query={{ lat }},{{ lng }}" target="_blank" rel="noreferrer">{{ lat }}, {{ lng }}</a>
      {% endwith %}
      <span class="caption">
        {% if original.accuracy_m is None %}
          {% translate "Accuracy unknown" %}
        {% else %}
          {% blocktranslate with distance=original.accuracy_m|floatformat:0 %}Within {{ distance }} m{% endblocktranslate %}
        {% endif %}
        {% if original.is_far_from_road %}
          · {% blocktranslate with distance=original.road_distance_m|floatformat:"0g" %}{{ distance }} m from the road{% endblocktranslate %}
        {% endif %}
      </span>
    </dd>
    <dt>{% translate "Phone" %}</dt>
    <dd><a href="tel:{{ original.phone }}">{{ original.phone }}</a></dd>
  {% endif %}
  <dt>{% translate "Received at" %}</dt>
  <dd>{{ original.received_at }}</dd>
{% endblock %}

{% block images %}
  {% if not original.erased_at %}{% include "rescue/camera.html" with rescue=original %}{% endif %}
{% endblock %}
