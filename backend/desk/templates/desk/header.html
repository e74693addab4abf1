{% load i18n static %}
{% url "admin:index" as index_url %}
<header id="header">
  <a id="site-name" href="{{ index_url }}">
    <img src="{% static 'desk/logo.svg' %}" alt="" width="32" height="32">
    Corsia
  </a>
  {% if has_permission %}
    <nav aria-label="{% translate 'Pages' %}">
      <a href="{{ index_url }}"{% if request.path == index_url %} aria-current="page"{% endif %}>{% translate "Overview" %}</a>
      {% for page in desk_pages %}
        <a href="{{ page.admin_url }}"{% if page.admin_url in request.path %} aria-current="page"{% endif %}>{{ page.name }}</a>
      {% endfor %}
      {% if administration_pages %}
        <details class="menu" name="menu">
          <summary>{% translate "Administration" %}</summary>
          <ul>
            {% for page in administration_pages %}
              <li><a href="{{ page.admin_url }}"{% if page.admin_url in request.path %} aria-current="page"{% endif %}>{{ page.name }}</a></li>
            {% endfor %}
          </ul>
        </details>
      {% endif %}
    </nav>
  {% endif %}
  <div class="account">
    <form method="post" action="{% url 'admin:language' %}">
      {% csrf_token %}
      <input type="hidden" name="next" value="{{ request.get_full_path }}">
      {% get_current_language as current_language %}
      {% get_available_languages as languages %}
      {% for code, name in languages %}
        {% if code != current_language %}
          <button name="language" value="{{ code }}" lang="{{ code }}">{{ code|slice:":2"|language_name_local|capfirst }}</button>
        {% endif %}
      {% endfor %}
    </form>
    {% if has_permission %}
      <a href="{% url 'admin:password_change' %}" title="{% translate 'Change password' %}">{{ user.get_username }}</a>
      <form method="post" action="{% url 'admin:logout' %}">
        {% csrf_token %}
        <button>{% translate "Log out" %}</button>
      </form>
    {% endif %}
  </div>
</header>
