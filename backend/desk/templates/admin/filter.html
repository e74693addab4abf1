<details class="menu" name="menu">
  <summary class="action">
    <span>{{ title|capfirst }}:</span>
    {% for choice in choices %}{% if choice.selected %}{{ choice.display }}{% endif %}{% endfor %}
  </summary>
  <ul>
    {% for choice in choices %}
      <li><a href="{{ choice.query_string|iriencode }}"{% if choice.selected %} aria-current="true"{% endif %}>{{ choice.display }}</a></li>
    {% endfor %}
  </ul>
</details>
