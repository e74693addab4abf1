{% extends "admin/change_list.html" %}

{% block title %}{{ opts.verbose_name_plural|capfirst }} | {{ site_title }}{% endblock %}
{% block content_title %}<h1>{{ opts.verbose_name_plural|capfirst }}</h1>{% endblock %}
