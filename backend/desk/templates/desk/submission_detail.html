{% extends "admin/base_site.html" %}
{% load i18n %}

{% block title %}{{ original }} | {{ site_title }}{% endblock %}
{% block content_title %}<h1>{{ original }}</h1>{% endblock %}
{% block content_subtitle %}{% endblock %}

{% block content %}
  <div class="columns">
    <div>
      <form class="panel" method="post">
        {% csrf_token %}
        <div class="panel__header">
          <div id="live-status" data-live-region>
            <span class="badge badge--{{ row.badge.variant }}">{{ row.badge.label }}</span>
            {% for tag in row.tags %}<span class="badge badge--{{ tag.variant }}">{{ tag.label }}</span> {% endfor %}
          </div>
          <div id="live-buttons" data-live-region data-guarded>{% include "desk/buttons.html" %}</div>
        </div>
        <dl id="live-facts" class="facts" data-live-region>
          <dt>{% translate "Type" %}</dt>
          <dd>{{ original.title }}</dd>
          <dt>{% translate "Location" %}</dt>
          <dd>{{ row.location }}<span class="caption">{{ section }}</span></dd>
          {% block facts %}{% endblock %}
        </dl>
      </form>

      <section class="panel">
        <h2>{% translate "History and notes" %}</h2>
        {% if can_add_note %}
          <form class="note-form" method="post">
            {% csrf_token %}
            <textarea name="text" rows="2" maxlength="{{ note_max_length }}" required aria-label="{% translate 'Note' %}" placeholder="{% translate 'A note for your colleagues' %}"></textarea>
            <button class="action" data-action formaction="{% url 'admin:'|add:opts.model_name|add:'_note' original.pk %}">{% translate "Add note" %}</button>
          </form>
        {% endif %}
        <ol id="live-history" class="history" data-live-region>
          {% for entry in history %}
            <li>
              <time>{{ entry.time|date:"j M Y, H:i:s" }}</time>
              {% if entry.is_note %}
                <span><strong>{{ entry.author }}:</strong> {{ entry.text|linebreaksbr }}</span>
              {% elif entry.author %}
                <span>{% blocktranslate with action=entry.text author=entry.author %}{{ action }} by {{ author }}{% endblocktranslate %}</span>
              {% else %}
                <span>{{ entry.text }}</span>
              {% endif %}
            </li>
          {% endfor %}
        </ol>
      </section>
    </div>
    <div id="live-images" data-live-region>{% block images %}{% endblock %}</div>
  </div>
{% endblock %}
