{% load i18n %}
<div class="toolbar">
  <form method="get" role="search">
    <input type="search" name="q" value="{{ cl.query }}" placeholder="{{ cl.search_help_text }}" aria-label="{{ cl.search_help_text }}">
    <button class="action">{% translate "Search" %}</button>
  </form>
  {% for title, choices in filters %}
    <details name="filter">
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
  {% endfor %}
</div>
