{% load i18n %}
<section class="panel camera">
  {% if camera %}
    <h2>{% blocktranslate with number=rescue.number name=camera.name km=camera.km|floatformat:1 %}#{{ number }} · nearest camera: {{ name }}, km {{ km }}{% endblocktranslate %}</h2>
    {% if camera.frame_url %}
      <div class="camera__frame">
        <img src="{{ camera.frame_url }}" alt="{% translate 'Last frame' %}">
        {{ camera.age_badge }}
      </div>
    {% else %}
      <p class="empty-state"><strong>{% translate "No picture" %}</strong> {% translate "This camera has sent no frame." %}</p>
    {% endif %}
  {% else %}
    <h2>{% translate "Nearest camera" %}</h2>
    <p class="empty-state">
      {% if rescue %}{% translate "This part of the road has no camera." %}{% else %}{% translate "It appears here while a rescue request is open." %}{% endif %}
    </p>
  {% endif %}
</section>
