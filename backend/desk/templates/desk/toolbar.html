{% load admin_list i18n %}
{% if cl.search_fields or cl.filter_specs %}
  <div class="toolbar">
    {% if cl.search_fields %}
      <form method="get" role="search">
        <input type="search" name="q" value="{{ cl.query }}" placeholder="{{ cl.search_help_text }}" aria-label="{{ cl.search_help_text }}">
        <button class="action">{% translate "Search" %}</button>
      </form>
    {% endif %}
    {% for spec in cl.filter_specs %}{% admin_list_filter cl spec %}{% endfor %}
  </div>
{% endif %}
