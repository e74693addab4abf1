{% extends "admin/change_list.html" %}

{% block title %}{{ opts.verbose_name_plural|capfirst }} | {{ site_title }}{% endblock %}
{% block content_title %}<h1>{{ opts.verbose_name_plural|capfirst }}</h1>{% endblock %}

{# The filters are above the list, so that its rows have the page's width. #}
{% block search %}{% include "desk/toolbar.html" %}{% endblock %}
{% block filters %}{% endblock %}

{% block result_list %}
  {{ block.super }}
  {% for form in cl.formset %}{{ form.render_state }}{% endfor %}
{% endblock %}
