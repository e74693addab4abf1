{% extends "admin/base_site.html" %}
{% load i18n static %}

{% block extrastyle %}<link rel="stylesheet" href="{% static 'control_room/overview.css' %}">{% endblock %}
{% block bodyclass %}overview{% endblock %}
{% block content_title %}<h1 class="visually-hidden">{{ title }}</h1>{% endblock %}

{% block content %}
  {% if perms.traffic.view_trafficevent %}
    <section id="live-strip" class="panel strip" data-live-region>
      {% if strip %}
        {% include "control_room/strip.html" %}
      {% else %}
        <p class="empty-state"><strong>{% translate "No road yet" %}</strong> {% translate "Ask an administrator to import the road file." %}</p>
      {% endif %}
    </section>
  {% endif %}

  <div class="columns">
    <form method="post">
      {% csrf_token %}
      {% translate "New ones appear here automatically." as empty_text %}
      {% if perms.rescue.view_rescue %}
        <section class="panel">
          <h2>{% translate "Rescue requests" %}</h2>
          {% include "desk/rows.html" with rows=rescue_rows list_id="live-rescues" label=_("Rescue requests") empty_title=_("No open requests") %}
        </section>
      {% endif %}
      {% if perms.reports.view_report %}
        <section class="panel">
          <h2>{% translate "New reports" %}</h2>
          {% include "desk/rows.html" with rows=report_rows list_id="live-reports" label=_("New reports") empty_title=_("No new reports") %}
        </section>
      {% endif %}
    </form>

    <div>
      {% if perms.rescue.view_rescue %}
        <div id="live-camera" data-live-region>{% include "rescue/camera.html" with rescue=camera_rescue %}</div>
      {% endif %}
      {% if perms.feed.view_feedsection %}
        <section class="panel">
          <h2>{% translate "Sources" %}</h2>
          <dl id="live-sources" class="sources" data-live-region data-shown-if="current">
            {% for name, badge in source_rows %}
              <dt>{{ name }}</dt>
              <dd><span class="badge badge--{{ badge.variant }}">{{ badge.label }}</span></dd>
            {% endfor %}
          </dl>
          {% include "desk/outdated.html" %}
        </section>
      {% endif %}
    </div>
  </div>
{% endblock %}
