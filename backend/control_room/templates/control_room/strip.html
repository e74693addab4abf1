{% load i18n static %}
{% static "control_room/icons.svg" as icons_url %}
<div class="strip__header">
  <h2>{{ strip.road_name }}</h2>
  <p>{{ strip.caption }}</p>
  <ul class="strip__legend">
    {% for speed_state, label in strip.legend %}<li class="speed--{{ speed_state }}"><span>{{ label }}</span></li>{% endfor %}
  </ul>
</div>
<svg viewBox="0 0 {{ strip.width }} {{ strip.height }}" role="group" aria-label="{{ strip.road_name }}">
  {% for label in strip.junction_labels %}
    <line x1="{{ label.x }}" x2="{{ label.x }}" y1="{{ strip.main_y|add:10 }}" y2="{{ label.y|add:-16 }}" />
    <text x="{{ label.x }}" y="{{ label.y }}">{{ label.name }}</text>
    <text class="strip__km" x="{{ label.x }}" y="{{ label.y }}" dy="18">{{ label.km_text }}</text>
  {% endfor %}
  {% for label in strip.branch_labels %}
    <text class="strip__branch" x="{{ label.x }}" y="{{ label.y }}" dx="12" dy="5">{{ label.name }}</text>
  {% endfor %}
  {% for stretch in strip.stretches %}
    <polyline class="speed--{{ stretch.speed_state }}" points="{{ stretch.points }}"><title>{{ stretch.description }}</title></polyline>
  {% endfor %}
  {% for marker in strip.markers reversed %}
    <a class="marker marker--{{ marker.variant }}" href="{{ marker.url }}" aria-label="{{ marker.descriptions|join:'; ' }}">
      <g transform="translate({{ marker.x }} {{ marker.y }})">
        <title>{{ marker.descriptions|join:"&#10;" }}</title>
        <circle r="15" />
        {% if marker.icon %}
          <use href="{{ icons_url }}#{{ marker.icon }}" x="-10" y="-10" width="20" height="20" />
        {% else %}
          <text dy="4.5"{% if marker.number > 999 %} textLength="24" lengthAdjust="spacingAndGlyphs"{% endif %}>{{ marker.number }}</text>
        {% endif %}
        {% if marker.descriptions|length > 1 %}
          <g class="marker__count" transform="translate(19 0)">
            <circle r="10" />
            <text dy="4">+{{ marker.descriptions|length|add:-1 }}</text>
          </g>
        {% endif %}
      </g>
    </a>
  {% endfor %}
</svg>
