{% extends "admin/change_form.html" %}

{% block title %}{{ original }} | {{ site_title }}{% endblock %}
{% block bodyclass %}{{ block.super }} submissions{% endblock %}
{% block content_title %}<h1>{{ original }}</h1>{% endblock %}
{% block content_subtitle %}{% endblock %}
{% block object-tools %}{% endblock %}
{% block submit_buttons_bottom %}{% endblock %}

{% block field_sets %}<div id="live-fields" data-live-region>{{ block.super }}</div>{% endblock %}
