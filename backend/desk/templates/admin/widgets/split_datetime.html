{# Django's own template gives the two inputs no label. #}
<p class="datetime">
  {% with widget=widget.subwidgets.0 %}<label for="{{ widget.attrs.id }}">{{ date_label }}</label> {% include widget.template_name %}{% endwith %}
  {% with widget=widget.subwidgets.1 %}<label for="{{ widget.attrs.id }}">{{ time_label }}</label> {% include widget.template_name %}{% endwith %}
</p>
